import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { addPaymentMethod } from '@/services/paymentMethodsApi';
import { buildRequiredTextSchema } from '@/utils/validation';

import { PAYMENT_METHODS_QUERY_KEY } from './usePaymentMethods';

const digitsSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
);

/** The server also verifies the routing number's check digit. */
const schema = v.pipe(
  v.object({
    holderName: buildRequiredTextSchema('Enter the name on the account.', 100),
    accountType: v.picklist(['checking', 'savings'], 'Choose an account type.'),
    routingNumber: v.pipe(digitsSchema, v.regex(/^\d{9}$/, 'A routing number has 9 digits.')),
    accountNumber: v.pipe(
      digitsSchema,
      v.regex(/^\d{4,17}$/, 'An account number has 4 to 17 digits.'),
    ),
    repeatedAccountNumber: digitsSchema,
  }),
  v.forward(
    v.check(
      (values) => values.accountNumber === values.repeatedAccountNumber,
      "The account numbers don't match.",
    ),
    ['repeatedAccountNumber'],
  ),
);

type BankAccountValues = v.InferOutput<typeof schema>;

interface BankAccountForm {
  form: UseFormReturn<BankAccountValues, unknown, BankAccountValues>;
  submit: () => void;
  isSaving: boolean;
  hasChanges: boolean;
}

export function useBankAccountForm(): BankAccountForm {
  const { goBack } = useAppNavigation();
  const form = useValidatedForm(schema, {
    holderName: useCurrentUser().fleet?.name ?? '',
    accountType: 'checking',
    routingNumber: '',
    accountNumber: '',
    repeatedAccountNumber: '',
  });
  const mutation = useApiMutation({
    send: ({ holderName, accountType, routingNumber, accountNumber }: BankAccountValues) =>
      addPaymentMethod({ holderName, accountType, routingNumber, accountNumber }),
    invalidates: [PAYMENT_METHODS_QUERY_KEY],
    successMessage: 'Bank account added',
    onSuccess: goBack,
    form,
  });
  const submitForm = form.handleSubmit((values) => mutation.submit(values));
  return {
    form,
    submit: () => void submitForm(),
    isSaving: mutation.isPending,
    hasChanges: form.formState.isDirty && !mutation.isSuccess,
  };
}
