import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, DetailRow, Icon, Screen, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { InvoiceDetail, Payment } from '@/types/billing';
import { formatDateTime } from '@/utils/dates';
import { describeAccount } from '@/utils/invoices';
import { formatMoney } from '@/utils/money';

import { isVoid, PAYMENT_APPEARANCES } from './paymentStatuses';

const MESSAGES: Record<Payment['status'], string> = {
  settled: 'Thank you. Your available credit is already updated.',
  pending:
    "The bank hasn't confirmed it yet. There's no need to pay again: we'll let you know when it does.",
  failed: "You weren't charged, and the invoice is unchanged.",
  returned: 'This amount is owed again.',
};

interface PaymentOutcomeProps {
  invoice: InvoiceDetail;
  payment: Payment;
  onRestart: () => void;
}

/** The receipt, the pending state or the decline reason. */
export function PaymentOutcome({ invoice, payment, onRestart }: PaymentOutcomeProps): ReactNode {
  const { colors } = useTheme();
  const { goBack } = useAppNavigation();
  const timeZone = useFleetTimeZone();
  const { title, tone, icon } = PAYMENT_APPEARANCES[payment.status];
  useVoiceOverAnnouncement(title);
  const canRestart = isVoid(payment);
  // Until the invoice is refetched, its amount owed predates this payment.
  const isInvoiceCurrent = invoice.payments.some(
    ({ id, status }) => id === payment.id && status === payment.status,
  );
  return (
    <Screen
      footer={
        <>
          {canRestart && <Button label="Try again" onPress={onRestart} />}
          <Button label="Done" variant={canRestart ? 'secondary' : 'primary'} onPress={goBack} />
        </>
      }
    >
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite" style={styles.heading}>
          <View style={[styles.halo, { backgroundColor: colors[`${tone}Tint`] }]}>
            <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
              <Icon name={icon} size={40} color="surface" />
            </View>
          </View>
          <Text variant="largeTitle" align="center">
            {title}
          </Text>
          {!!payment.reason && (
            <Text variant="cardTitle" color="danger" align="center">
              {payment.reason}
            </Text>
          )}
          <Text color="textSecondary" align="center">
            {MESSAGES[payment.status]}
          </Text>
        </View>
        <Card style={styles.receipt}>
          <DetailRow label="Amount" value={formatMoney(payment.amount)} isEmphasized />
          <DetailRow label="Invoice" value={invoice.number} />
          <DetailRow label="Account" value={describeAccount(payment.paymentMethod)} />
          <DetailRow label="Sent" value={formatDateTime(payment.at, timeZone)} />
          {!!payment.processorRef && <DetailRow label="Reference" value={payment.processorRef} />}
          {isInvoiceCurrent && payment.status !== 'pending' && (
            <DetailRow label="Still owed" value={formatMoney(invoice.amountOwed)} />
          )}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  heading: { alignItems: 'center', gap: SPACING.sm },
  halo: { padding: 14, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  receipt: { paddingVertical: SPACING.sm },
});
