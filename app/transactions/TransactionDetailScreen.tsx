import type { ReactNode } from 'react';

import { ReceiptCard } from '@/components/receipts/ReceiptCard';
import { PriceBreakdown } from '@/components/transactions/PriceBreakdown';
import { TransactionFacts } from '@/components/transactions/TransactionFacts';
import { TransactionNotices } from '@/components/transactions/TransactionNotices';
import { TransactionSummary } from '@/components/transactions/TransactionSummary';
import { QueryView, Screen } from '@/components/ui';
import { useTransaction } from '@/hooks/transactions/useTransactions';
import type { ScreenProps } from '@/types/navigation';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactNode {
  const query = useTransaction(route.params.transactionId);
  return (
    <Screen title="Transaction" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(transaction) => (
          <>
            <TransactionSummary transaction={transaction} />
            <TransactionNotices transaction={transaction} />
            <PriceBreakdown transaction={transaction} />
            <TransactionFacts transaction={transaction} />
            <ReceiptCard transaction={transaction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
