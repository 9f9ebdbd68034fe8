import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, ListRow, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Schema } from '@/types/schema';
import { describeDueDate } from '@/utils/invoices';
import { formatMoney, toCents } from '@/utils/money';

interface NextInvoiceCardProps {
  invoice: Schema<'InvoiceSummary'> | null;
}

export function NextInvoiceCard({ invoice }: NextInvoiceCardProps): ReactNode {
  const { navigate } = useAppNavigation();
  const isLargeText = useIsLargeText();
  if (!invoice) {
    return (
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title="No invoice due"
        subtitle="You have nothing to pay right now."
        onPress={() => navigate('Invoices')}
      />
    );
  }
  const isOverdue = invoice.status === 'overdue';
  return (
    <Card style={[styles.card, !isLargeText && styles.row]} testID="next-invoice">
      <Touchable
        onPress={() => navigate('InvoiceDetail', { invoiceId: invoice.id })}
        style={[styles.summary, styles.row]}
      >
        <IconTile icon="document-text" tone={isOverdue ? 'danger' : 'primary'} />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            Next invoice
          </Text>
          <Text variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(invoice.amountOwed)}
          </Text>
          <Text variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
            {describeDueDate(invoice)}
          </Text>
          {toCents(invoice.pending) > 0 && (
            <Text variant="caption" color="warning">
              {formatMoney(invoice.pending)} payment pending
            </Text>
          )}
        </View>
      </Touchable>
      <Button
        label="Pay"
        size="small"
        needsNetwork
        isDisabled={toCents(invoice.amountPayable) === 0}
        onPress={() => navigate('PayInvoice', { invoiceId: invoice.id })}
        style={styles.payButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
  text: { flex: 1 },
  payButton: { minWidth: 72 },
});
