import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFleetTimeZone, useIsManager } from '@/hooks/useCurrentUser';
import type { Schema } from '@/types/schema';
import { formatDayHeading, toDateOnly } from '@/utils/dates';

import { TransactionRow } from './TransactionRow';

interface TransactionListItemProps {
  transaction: Schema<'TransactionItem'>;
  previous: Schema<'TransactionItem'> | undefined;
}

/** A row, under a heading when it is the first of its day. */
export function TransactionListItem({
  transaction,
  previous,
}: TransactionListItemProps): ReactNode {
  const timeZone = useFleetTimeZone();
  const isManager = useIsManager();
  const isFirstOfDay =
    !previous || toDateOnly(previous.at, timeZone) !== toDateOnly(transaction.at, timeZone);
  return (
    <>
      {isFirstOfDay && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
          {formatDayHeading(transaction.at, timeZone)}
        </Text>
      )}
      <TransactionRow transaction={transaction} showsDriver={isManager} showsDate={false} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
