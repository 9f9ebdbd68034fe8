import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Banner, Button, DiscardGuard, FormSection, Screen, SelectField } from '@/components/ui';
import { REPLACEMENT_REASON_OPTIONS } from '@/constants/cards';
import { useReplacementForm } from '@/hooks/cards/useCardForms';
import type { CardDetail } from '@/types/cards';
import { formatCardTitle } from '@/utils/cards';

import { ShippingFields } from './CardFields';

function ConsequenceBanner({ card, reason }: { card: CardDetail; reason: string }): ReactNode {
  if (reason === '') return null;
  if (card.disabledAt)
    return <Banner tone="neutral" message="This card stays disabled for good." />;
  return reason === 'damaged' ? (
    <Banner message="This card keeps working until the new one is activated." />
  ) : (
    <Banner tone="danger" message="This card stops working at once. That can't be undone." />
  );
}

export function ReplacementEditor({ title, card }: { title: string; card: CardDetail }): ReactNode {
  const { form, submit, isSaving, hasUnsavedChanges } = useReplacementForm(card);
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <Screen
      title={title}
      subtitle={formatCardTitle(card)}
      footer={
        <Button label="Order replacement" needsNetwork isLoading={isSaving} onPress={submit} />
      }
    >
      <FormSection
        title="What happened?"
        description="The new card keeps this card's driver, limits and spending so far."
      >
        <SelectField
          control={form.control}
          name="reason"
          label="Reason"
          options={REPLACEMENT_REASON_OPTIONS}
        />
        <ConsequenceBanner card={card} reason={reason} />
      </FormSection>
      <FormProvider {...form}>
        <ShippingFields />
      </FormProvider>
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
