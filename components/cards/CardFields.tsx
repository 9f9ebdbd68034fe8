import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import { ChipGroupField, FormSection, MoneyField, TextField } from '@/components/ui';
import { type Fuel, FUEL_OPTIONS } from '@/constants/fuels';
import type { CardLimits, CardOrder } from '@/types/cards';

const AMOUNT_FIELDS = ['perTxnLimit', 'dailyLimit', 'monthlyLimit'] as const;

/** Binds to the enclosing FormProvider. `children` appear below the amounts. */
export function LimitFields({
  fleetFuels,
  children,
}: PropsWithChildren<{ fleetFuels: Fuel[] }>): ReactNode {
  const { control, subscribe, trigger, formState } = useFormContext<CardLimits>();
  const { isSubmitted } = formState;

  // The amounts constrain each other, so correcting one can clear the message on another.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      name: AMOUNT_FIELDS,
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger(AMOUNT_FIELDS);
      },
    });
  }, [isSubmitted, subscribe, trigger]);

  return (
    <FormSection title="Spending limits" description="From $0 (no spending) to $10,000 each.">
      <MoneyField control={control} name="perTxnLimit" label="Per purchase" />
      <MoneyField control={control} name="dailyLimit" label="Daily" />
      <MoneyField control={control} name="monthlyLimit" label="Monthly" />
      {children}
      <ChipGroupField
        control={control}
        name="allowedFuels"
        label="Allowed fuels"
        options={FUEL_OPTIONS.filter(({ value }) => fleetFuels.includes(value))}
      />
    </FormSection>
  );
}

/** Binds to the enclosing FormProvider. */
export function ShippingFields(): ReactNode {
  const { control } = useFormContext<Pick<CardOrder, 'shipName' | 'shipAddress'>>();
  return (
    <FormSection title="Ship to">
      <TextField control={control} name="shipName" label="Shipping name" autoCapitalize="words" />
      <TextField
        control={control}
        name="shipAddress"
        label="Shipping address"
        placeholder={'Street\nCity, state, ZIP'}
        autoCapitalize="words"
        autoComplete="street-address"
        multiline
      />
    </FormSection>
  );
}
