import type { ReactNode } from 'react';

import { PendingOverridesRow } from '@/components/cards/PendingOverridesRow';
import { Banner, ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Schema } from '@/types/schema';
import { toCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

/** The server stops counting here. */
const MAX_REVIEW_COUNT = 100;

/** What waits for the manager: low credit, limit requests and flagged purchases. */
export function AttentionRows({ dashboard }: { dashboard: Schema<'Dashboard'> }): ReactNode {
  const { navigate } = useAppNavigation();
  const { isCreditLow, availableCredit, reviewCount } = dashboard;
  const purchases =
    reviewCount < MAX_REVIEW_COUNT
      ? formatCount(reviewCount, 'purchase')
      : `${MAX_REVIEW_COUNT}+ purchases`;
  return (
    <>
      {isCreditLow && (
        <Banner
          tone="danger"
          title={toCents(availableCredit) > 0 ? 'Credit is running low' : 'No credit left'}
          message="Make a payment to keep your cards working."
          actionLabel="Invoices"
          onAction={() => navigate('Invoices')}
        />
      )}
      <PendingOverridesRow />
      {reviewCount > 0 && (
        <ListRow
          icon="flag"
          tone="warning"
          title={`${purchases} to review`}
          subtitle="Flagged as unusual"
          onPress={() => navigate('Review')}
        />
      )}
    </>
  );
}
