import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Banner, Button, DiscardGuard, Screen } from '@/components/ui';
import { useLimitsForm } from '@/hooks/cards/useCardForms';
import { useLimitPreview } from '@/hooks/cards/useCardQueries';
import type { CardDetail, CardLimits } from '@/types/cards';
import { describeLimitPreview, formatCardTitle, formatFuels } from '@/utils/cards';
import { formatWholeMoney } from '@/utils/money';

import { LimitFields } from './CardFields';

function LimitPreviewBanner({ cardId }: { cardId: string }): ReactNode {
  const query = useLimitPreview(cardId, useWatch<CardLimits>());
  if (query?.error) {
    return (
      <Banner
        tone="neutral"
        message="We couldn't compare these limits with recent purchases."
        actionLabel="Retry"
        onAction={() => void query.refetch()}
      />
    );
  }
  if (!query?.data || query.isPaused) return null;
  const hasImpact = query.data.cutShortCount + query.data.disallowedFuelCount > 0;
  return (
    <Banner
      tone={hasImpact ? 'warning' : 'accent'}
      icon="analytics"
      message={describeLimitPreview(query.data)}
    />
  );
}

function describeSavedLimits(card: CardDetail): string {
  const [perTxn, daily, monthly] = [card.perTxnLimit, card.dailyLimit, card.monthlyLimit].map(
    formatWholeMoney,
  );
  return `They are now ${perTxn} per purchase, ${daily} daily and ${monthly} monthly. Fuels: ${formatFuels(card.effectiveFuels)}.`;
}

export function LimitsEditor({ title, card }: { title: string; card: CardDetail }): ReactNode {
  const { form, submit, isSaving, hasUnsavedChanges, hasConflict, errorMessage } =
    useLimitsForm(card);
  return (
    <Screen
      // A new key scrolls to the top, where the banner is. The form keeps its values.
      key={hasConflict || errorMessage ? 'refused' : 'editing'}
      title={title}
      subtitle={formatCardTitle(card)}
      footer={
        <Button
          label={hasConflict ? 'Save my limits instead' : 'Save limits'}
          needsNetwork
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      {hasConflict && (
        <Banner
          tone="warning"
          title="Another manager changed these limits"
          message={describeSavedLimits(card)}
        />
      )}
      {!hasConflict && errorMessage && <Banner tone="danger" message={errorMessage} />}
      <FormProvider {...form}>
        <LimitFields fleetFuels={card.fleetFuels}>
          <LimitPreviewBanner cardId={card.id} />
        </LimitFields>
      </FormProvider>
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
