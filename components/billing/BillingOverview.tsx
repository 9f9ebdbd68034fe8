import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/figures/Figure';
import { Badge, Button, ConfirmDialog } from '@/components/ui';
import { GRADIENTS, RADIUS, SPACING } from '@/constants/theme';
import { useInvoiceNow } from '@/hooks/billing/useInvoiceNow';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { BillingSummary } from '@/types/billing';
import { formatMoney, toCents } from '@/utils/money';

function InvoiceNowButton({ unbilledAmount }: { unbilledAmount: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const invoiceNow = useInvoiceNow();
  // The card is dark in both themes, so the button takes the variant that has a light fill.
  const variant = useTheme().isDark ? 'primary' : 'secondary';

  function confirmInvoice(): void {
    setIsConfirming(false);
    invoiceNow.submit();
  }

  // The hook stays mounted at zero, so that it still opens the invoice that emptied the amount.
  if (toCents(unbilledAmount) <= 0) return null;
  return (
    <>
      <Button
        label="Invoice now"
        variant={variant}
        size="small"
        needsNetwork
        isLoading={invoiceNow.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Invoice ${formatMoney(unbilledAmount)} now?`}
        message="Your unbilled purchases go on a new invoice, and its payment terms start today. Pay it to free up credit before the month ends."
        confirmLabel="Create invoice"
        onConfirm={confirmInvoice}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** What the fleet owes on invoices, and what the next invoice holds so far. */
export function BillingOverview({ summary }: { summary: BillingSummary }): ReactNode {
  const styles = useStyles();
  const { amountOwed, amountOverdue, unbilledAmount } = summary;
  const isCredit = toCents(unbilledAmount) < 0;
  return (
    <LinearGradient colors={GRADIENTS.slate} style={styles.card}>
      <View style={styles.owed}>
        <Figure
          label="Owed on invoices"
          value={formatMoney(amountOwed)}
          variant="hero"
          color="onHero"
        />
        {toCents(amountOverdue) > 0 && (
          <Badge
            tone="danger"
            icon="alert-circle"
            label={`${formatMoney(amountOverdue)} is overdue`}
          />
        )}
      </View>
      <View style={styles.unbilled}>
        <Figure
          label={isCredit ? 'Credit toward your next invoice' : 'Unbilled purchases'}
          value={formatMoney(Math.abs(Number(unbilledAmount)))}
          variant="heading"
          color="onHero"
        />
        <InvoiceNowButton unbilledAmount={unbilledAmount} />
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.heroOverlay,
  },
  owed: { gap: SPACING.sm },
  unbilled: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.heroOverlay,
  },
}));
