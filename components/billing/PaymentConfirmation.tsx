import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, DetailRow, Divider, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { PaymentAttempt } from '@/hooks/billing/usePayment';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { Invoice, PaymentOrder } from '@/types/billing';
import { describeAccount } from '@/utils/invoices';
import { formatMoney, toCents } from '@/utils/money';

import { PaymentStep } from './PaymentStep';

interface PaymentConfirmationProps {
  invoice: Invoice;
  order: PaymentOrder;
  attempt: PaymentAttempt;
  onEdit: () => void;
}

function UnknownOutcomeBanner(): ReactNode {
  const title = "We couldn't confirm this payment";
  useVoiceOverAnnouncement(title);
  return (
    <Banner
      tone="warning"
      title={title}
      message="It's safe to retry. You won't be charged twice."
    />
  );
}

export function PaymentConfirmation({
  invoice,
  order,
  attempt,
  onEdit,
}: PaymentConfirmationProps): ReactNode {
  const amount = formatMoney(order.amount);
  const remainingCents = Math.max(toCents(invoice.amountPayable) - toCents(order.amount), 0);
  return (
    <PaymentStep
      stepIndex={1}
      footer={
        <>
          <Button
            label={attempt.isOutcomeUnknown ? 'Retry payment' : `Pay ${amount}`}
            icon="lock-closed"
            needsNetwork
            isLoading={attempt.isSending}
            onPress={() => attempt.submit(order)}
          />
          <Button
            label="Edit payment"
            variant="ghost"
            size="small"
            isDisabled={attempt.isSending}
            onPress={onEdit}
          />
        </>
      }
    >
      {attempt.isOutcomeUnknown && <UnknownOutcomeBanner />}
      {attempt.refusalMessage !== null && <Banner tone="danger" message={attempt.refusalMessage} />}
      <Card style={styles.card}>
        <View accessible style={styles.figure}>
          <Text variant="label" color="textSecondary">
            You’re paying
          </Text>
          <Text
            variant="largeTitle"
            color="accent"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amount}
          </Text>
        </View>
        <Divider />
        <View>
          <DetailRow label="Invoice" value={invoice.number} />
          <DetailRow label="Bank" value={order.method.bankName} />
          <DetailRow label="Account" value={describeAccount(order.method)} />
          <DetailRow label="Left to pay after" value={formatMoney(remainingCents / 100)} />
        </View>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {`By paying, you authorize Netgallon to debit ${amount} from this account once.`}
      </Text>
    </PaymentStep>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
  figure: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
