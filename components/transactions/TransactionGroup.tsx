import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Schema } from '@/types/schema';

import { TransactionRow } from './TransactionRow';

interface TransactionGroupProps {
  transactions: Schema<'TransactionItem'>[];
  showsDriver?: boolean;
}

/** A few transactions in one card. */
export function TransactionGroup({ transactions, showsDriver }: TransactionGroupProps): ReactNode {
  if (transactions.length === 0) {
    return (
      <ListRow
        icon="receipt-outline"
        tone="neutral"
        title="No transactions yet"
        subtitle="Purchases show up here as soon as a card is used at the pump."
      />
    );
  }
  return (
    <Card style={styles.card}>
      {transactions.map((transaction, index) => (
        <Fragment key={transaction.id}>
          {index > 0 && <Divider />}
          <TransactionRow transaction={transaction} showsDriver={showsDriver} isPlain />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs, paddingHorizontal: 14 },
});
