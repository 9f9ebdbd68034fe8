import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, DetailRow, Divider, ProgressBar, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Invoice } from '@/types/billing';
import { formatDateOnly } from '@/utils/dates';
import { describeDueDate, describePeriod } from '@/utils/invoices';
import { formatMoney, toCents } from '@/utils/money';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceSummaryCard({ invoice }: { invoice: Invoice }): ReactNode {
  const isPaid = invoice.status === 'paid';
  return (
    <Card style={styles.card}>
      <View accessible style={styles.heading}>
        <View style={styles.row}>
          <Text variant="label" color="textSecondary">
            {isPaid ? 'Amount paid' : 'Amount owed'}
          </Text>
          <InvoiceStatusBadge invoice={invoice} />
        </View>
        <Text
          variant="largeTitle"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="invoice-figure"
        >
          {formatMoney(isPaid ? invoice.paid : invoice.amountOwed)}
        </Text>
        <Text color={invoice.status === 'overdue' ? 'danger' : 'textSecondary'}>
          {describeDueDate(invoice)}
        </Text>
      </View>
      {toCents(invoice.paid) > 0 ? (
        <ProgressBar
          label="Share of the invoice paid"
          fraction={toCents(invoice.paid) / toCents(invoice.amount)}
          tone="success"
          height={6}
        />
      ) : (
        <Divider />
      )}
      <View>
        <DetailRow label="Period" value={describePeriod(invoice)} />
        <DetailRow label="Issued" value={formatDateOnly(invoice.issuedOn, { hasYear: true })} />
        <DetailRow label="Invoice total" value={formatMoney(invoice.amount)} />
        {!isPaid && <DetailRow label="Paid so far" value={formatMoney(invoice.paid)} />}
        {toCents(invoice.pending) > 0 && (
          <DetailRow label="Pending" value={formatMoney(invoice.pending)} color="warning" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
  heading: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
