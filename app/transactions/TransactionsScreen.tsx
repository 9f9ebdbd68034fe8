import type { ReactNode } from 'react';

import { ExportButton } from '@/components/transactions/ExportButton';
import { FilterBar } from '@/components/transactions/FilterBar';
import { TotalsCard } from '@/components/transactions/TotalsCard';
import { TransactionListItem } from '@/components/transactions/TransactionListItem';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useTransactionFilters } from '@/hooks/transactions/useTransactionFilters';
import { useTransactionList } from '@/hooks/transactions/useTransactions';
import { useIsManager } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/types/navigation';

export function TransactionsScreen({ route }: ScreenProps<'Transactions'>): ReactNode {
  const isManager = useIsManager();
  // A driver has no card or driver filter, and always sees all of their own purchases.
  const { filters, query, hasFilters, changeFilters, clearFilters } = useTransactionFilters(
    isManager ? route.params : undefined,
  );
  const list = useTransactionList(query);
  const items = list.data?.items ?? [];
  const totals = list.data?.firstPage?.totals;
  return (
    <Screen
      title="Transactions"
      isScrollable={false}
      headerRight={isManager && items.length > 0 && <ExportButton query={query} />}
      headerBottom={
        <FilterBar
          filters={filters}
          sample={items[0]}
          onChange={changeFilters}
          onClear={hasFilters ? clearFilters : undefined}
        />
      }
    >
      <PagedList
        key={JSON.stringify(query)}
        query={list}
        keyExtractor={(transaction) => transaction.id}
        header={
          items.length > 0 && totals && <TotalsCard totals={totals} isFiltered={hasFilters} />
        }
        renderItem={(transaction, index) => (
          <TransactionListItem transaction={transaction} previous={items[index - 1]} />
        )}
        empty={
          hasFilters ? (
            <EmptyState
              icon="funnel-outline"
              title="No matching transactions"
              message="Try a longer date range or fewer filters."
              actionLabel="Show all transactions"
              onAction={clearFilters}
            />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No transactions yet"
              message="Purchases show up here as soon as a card is used at the pump."
            />
          )
        }
      />
    </Screen>
  );
}
