import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Invoice } from '@/types/billing';
import { describeDueDate, describePeriod } from '@/utils/invoices';
import { formatMoney } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

/** Shows what an unpaid invoice still owes, and the total of a paid one. */
export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { navigate } = useAppNavigation();
  const isPaid = invoice.status === 'paid';
  const note = isPaid ? formatCount(invoice.lineCount, 'transaction') : describeDueDate(invoice);
  return (
    <Card onPress={() => navigate('InvoiceDetail', { invoiceId: invoice.id })} style={styles.card}>
      <View style={styles.row}>
        <Text variant="cardTitle">{describePeriod(invoice)}</Text>
        <Text variant="heading" isTabular>
          {formatMoney(isPaid ? invoice.amount : invoice.amountOwed)}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {`${invoice.number} · ${note}`}
        </Text>
        <InvoiceStatusBadge invoice={invoice} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
