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

function describeAllowance({ maxGallons, maxAmount }: Schema<'CardCheck'>): string {
  if (maxGallons !== null) return `Up to ${maxGallons.toLocaleString('en-US')} gal on your card`;
  if (maxAmount !== null) return `Up to ${formatMoney(maxAmount)} on your card`;
  return 'Your card works here';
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
  if (check.isAllowed)
    return <Banner tone="success" icon="card" message={describeAllowance(check)} />;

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
