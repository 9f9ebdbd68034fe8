import type { ReactNode } from 'react';

import { FlaggedPurchaseCard } from '@/components/savings/FlaggedPurchaseCard';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useFlaggedPurchases } from '@/hooks/savings/useReviewQueue';

export function ReviewScreen(): ReactNode {
  const query = useFlaggedPurchases();
  return (
    <Screen title="Review queue" isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={({ transaction }) => transaction.id}
        // The key keeps a recycled row from inheriting another purchase's open dialog.
        renderItem={(item) => <FlaggedPurchaseCard key={item.transaction.id} {...item} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title="Nothing to review"
            message="Overcharges, the wrong fuel and other unusual purchases will show up here."
          />
        }
      />
    </Screen>
  );
}
