import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFileSharing } from '@/hooks/useFileSharing';
import type { Invoice } from '@/types/billing';
import { toCents } from '@/utils/money';

export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { navigate } = useAppNavigation();
  const { share, isPending } = useFileSharing();

  function sharePdf(): void {
    share({
      path: `/invoices/${invoice.id}/pdf`,
      fileName: `${invoice.number}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  return (
    <View style={styles.row}>
      <Button
        label="Share PDF"
        icon="share-outline"
        variant="secondary"
        needsNetwork
        isLoading={isPending}
        onPress={sharePdf}
        style={styles.button}
      />
      {toCents(invoice.amountPayable) > 0 && (
        <Button
          label="Pay invoice"
          needsNetwork
          onPress={() => navigate('PayInvoice', { invoiceId: invoice.id })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
