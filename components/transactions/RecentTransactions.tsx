import type { ReactNode } from 'react';

import { QueryView, SectionHeader, SkeletonList } from '@/components/ui';
import { useRecentTransactions } from '@/hooks/transactions/useTransactions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { TransactionGroup } from './TransactionGroup';

interface RecentTransactionsProps {
  filter: { cardId?: string; driverId?: string };
}

export function RecentTransactions({ filter }: RecentTransactionsProps): ReactNode {
  const query = useRecentTransactions(filter);
  const { navigate } = useAppNavigation();
  return (
    <>
      <SectionHeader
        title="Recent transactions"
        actionLabel={query.data?.items.length ? 'See all' : undefined}
        onAction={() => navigate('Transactions', { ...filter })}
      />
      {/* The screen that contains this section states the age of its data. */}
      {query.data ? (
        <TransactionGroup transactions={query.data.items} showsDriver={false} />
      ) : (
        <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
          {() => null}
        </QueryView>
      )}
    </>
  );
}
