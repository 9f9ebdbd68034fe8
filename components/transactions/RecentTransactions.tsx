import type { ReactNode } from 'react';

import { QueryPlaceholder, SectionHeader, SkeletonList } from '@/components/ui';
import { useRecentTransactions } from '@/hooks/transactions/useTransactions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { TransactionGroup } from './TransactionGroup';

export function RecentTransactions({ driverId }: { driverId: string }): ReactNode {
  const query = useRecentTransactions(driverId);
  const { navigate } = useAppNavigation();
  return (
    <>
      <SectionHeader
        title="Recent transactions"
        actionLabel={query.data?.items.length ? 'See all' : undefined}
        onAction={() => navigate('Transactions', { driverId })}
      />
      {/* The screen that contains this section states the age of its data. */}
      {query.data ? (
        <TransactionGroup transactions={query.data.items} showsDriver={false} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<SkeletonList rowCount={2} />} />
      )}
    </>
  );
}
