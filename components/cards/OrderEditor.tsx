import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { Button, DiscardGuard, FormSection, Screen, Select } from '@/components/ui';
import { NO_DRIVER } from '@/constants/cards';
import { useOrderForm } from '@/hooks/cards/useCardForms';
import type { CardOrderOptions } from '@/types/cards';

import { LimitFields, ShippingFields } from './CardFields';

interface OrderEditorProps {
  title: string;
  options: CardOrderOptions;
  initialDriverId: string | undefined;
}

export function OrderEditor({ title, options, initialDriverId }: OrderEditorProps): ReactNode {
  const { form, selectDriver, submit, isSaving, hasUnsavedChanges } = useOrderForm(
    options,
    initialDriverId,
  );
  const { field, fieldState } = useController({ control: form.control, name: 'driverId' });
  const driverOptions = [
    ...options.drivers.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_DRIVER, label: 'No driver yet (spare card)' },
  ];
  return (
    <Screen
      title={title}
      footer={<Button label="Place order" needsNetwork isLoading={isSaving} onPress={submit} />}
    >
      <FormSection>
        <Select
          label="Driver"
          hint="Only people who have no card are listed."
          options={driverOptions}
          value={field.value}
          onChange={selectDriver}
          errorMessage={fieldState.error?.message}
        />
      </FormSection>
      <FormProvider {...form}>
        <ShippingFields />
        <LimitFields fleetFuels={options.fleetFuels} />
      </FormProvider>
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
