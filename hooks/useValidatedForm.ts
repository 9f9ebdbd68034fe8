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
