import type { ReactNode } from 'react';

import {
  Banner,
  Button,
  DiscardGuard,
  FormSection,
  Screen,
  SelectField,
  TextField,
} from '@/components/ui';
import { useBankAccountForm } from '@/hooks/billing/useBankAccountForm';
import { ACCOUNT_TYPE_LABELS } from '@/utils/invoices';

const ACCOUNT_TYPE_OPTIONS = Object.entries(ACCOUNT_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const NUMBER_FIELD_PROPS = {
  keyboardType: 'number-pad',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function AddPaymentMethodScreen(): ReactNode {
  const { form, submit, isSaving, hasChanges } = useBankAccountForm();
  const { control } = form;
  return (
    <Screen
      title="Add bank account"
      footer={<Button label="Save account" needsNetwork isLoading={isSaving} onPress={submit} />}
    >
      <FormSection>
        <TextField control={control} name="holderName" label="Name on the account" />
        <SelectField
          control={control}
          name="accountType"
          label="Account type"
          options={ACCOUNT_TYPE_OPTIONS}
        />
        <TextField
          control={control}
          name="routingNumber"
          label="Routing number"
          hint="The 9 digits at the bottom left of a check."
          {...NUMBER_FIELD_PROPS}
        />
        <TextField
          control={control}
          name="accountNumber"
          label="Account number"
          {...NUMBER_FIELD_PROPS}
        />
        <TextField
          control={control}
          name="repeatedAccountNumber"
          label="Account number again"
          onSubmitEditing={submit}
          {...NUMBER_FIELD_PROPS}
        />
      </FormSection>
      <Banner
        tone="neutral"
        icon="lock-closed"
        message="These numbers go to our payment processor. Netgallon keeps only the last four digits."
      />
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
