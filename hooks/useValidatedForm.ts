import { valibotResolver } from '@hookform/resolvers/valibot';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/** A form whose `handleSubmit` receives the output of `schema`. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
}

/** A form that edits server data. When `values` change, fields that the user has not edited follow. */
export function useEditForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  values: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
