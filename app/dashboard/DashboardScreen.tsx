import type { ReactNode } from 'react';

import { AttentionRows } from '@/components/dashboard/AttentionRows';
import { BalanceCard } from '@/components/dashboard/BalanceCard';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { NextInvoiceCard } from '@/components/dashboard/NextInvoiceCard';
import { ShortcutGrid } from '@/components/dashboard/ShortcutGrid';
import { SpendingCard } from '@/components/dashboard/SpendingCard';
import { PushOffer } from '@/components/notifications/PushOffer';
import { TransactionGroup } from '@/components/transactions/TransactionGroup';
import { QueryView, Screen, SectionHeader } from '@/components/ui';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DashboardScreen(): ReactNode {
  const query = useDashboard();
  const { navigate } = useAppNavigation();
  return (
    <Screen onRefresh={query.refetch}>
      <DashboardHeader />
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <>
            <BalanceCard dashboard={dashboard} />
            <NextInvoiceCard invoice={dashboard.nextInvoice} />
            <AttentionRows dashboard={dashboard} />
            {dashboard.spending.purchaseCount > 0 && (
              <SpendingCard spending={dashboard.spending} dailySpending={dashboard.dailySpending} />
            )}
            {dashboard.recentTransactions.length > 0 && <PushOffer />}
            <SectionHeader
              title="Recent transactions"
              actionLabel={dashboard.recentTransactions.length > 0 ? 'See all' : undefined}
              onAction={() => navigate('Transactions', {})}
            />
            <TransactionGroup transactions={dashboard.recentTransactions} />
          </>
        )}
      </QueryView>
      <SectionHeader title="Manage" />
      <ShortcutGrid />
    </Screen>
  );
}
