import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, ListRow, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Schema } from '@/types/schema';
import { describeDueDate } from '@/utils/invoices';
import { formatMoney, toCents } from '@/utils/money';

interface NextInvoiceCardProps {
  invoice: Schema<'InvoiceSummary'> | null;
}

export function NextInvoiceCard({ invoice }: NextInvoiceCardProps): ReactNode {
  const { navigate } = useAppNavigation();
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
    <Card style={styles.card} testID="next-invoice">
      <Touchable
        onPress={() => navigate('InvoiceDetail', { invoiceId: invoice.id })}
        style={styles.summary}
      >
        <IconTile icon="document-text" tone={isOverdue ? 'danger' : 'primary'} />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            Next invoice
          </Text>
          <Text variant="heading" isTabular>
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
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  payButton: { minWidth: 72 },
});
