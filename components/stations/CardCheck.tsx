import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { Fuel } from '@/constants/fuels';
import { useCardCheck } from '@/hooks/stations/useStationQueries';
import type { Schema } from '@/types/schema';
import { formatMoney } from '@/utils/money';

interface CardCheckProps {
  stationId: string;
  fuel: Fuel;
  onOpenMyCard: () => void;
}

function describeAllowance({ maxGallons }: Schema<'CardCheck'>, maxAmount: string): string {
  const quantity =
    maxGallons === null ? formatMoney(maxAmount) : `${maxGallons.toLocaleString('en-US')} gal`;
  return `Up to ${quantity} on your card`;
}

/** What the pump would answer now for the user's card. */
export function CardCheck({ stationId, fuel, onOpenMyCard }: CardCheckProps): ReactNode {
  const { data: check, isError, isFetching, refetch } = useCardCheck(stationId, fuel);
  if (isError && !isFetching) {
    return (
      <Banner
        tone="neutral"
        icon="card-outline"
        message="We couldn't check your card."
        actionLabel="Check again"
        onAction={() => void refetch()}
      />
    );
  }
  if (!check) return <Banner tone="neutral" icon="card-outline" message="Checking your card…" />;
  if (check.isAllowed && check.maxAmount !== null) {
    const allowance = describeAllowance(check, check.maxAmount);
    if (!check.mayStopEarlier) return <Banner tone="success" icon="card" message={allowance} />;
    return (
      <Banner
        tone="warning"
        icon="card"
        title={allowance}
        message="The fleet's account may stop the pump earlier."
      />
    );
  }

  const reason = check.reason ?? 'The pump would decline it.';
  if (check.code === 'no_card')
    return <Banner tone="neutral" icon="card-outline" message={reason} />;
  return (
    <Banner
      tone="danger"
      icon="card"
      title="Your card won't work here now"
      message={reason}
      actionLabel={check.isOverridable ? 'My card' : undefined}
      onAction={onOpenMyCard}
    />
  );
}
