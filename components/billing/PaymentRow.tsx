import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Payment } from '@/types/billing';
import { formatDateTime } from '@/utils/dates';
import { describeAccount } from '@/utils/invoices';
import { formatMoney } from '@/utils/money';

import { isVoid, PAYMENT_APPEARANCES } from './paymentStatuses';

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const time = formatDateTime(payment.at, useFleetTimeZone());
  const { label, icon, tone } = PAYMENT_APPEARANCES[payment.status];
  return (
    <Card style={styles.card}>
      {!useIsLargeText() && <IconTile icon={icon} tone={tone} />}
      <View accessible style={styles.text}>
        <View style={styles.heading}>
          <Text variant="rowTitle">{label}</Text>
          <Text
            variant="rowTitle"
            color={isVoid(payment) ? 'textSecondary' : 'text'}
            isTabular
            style={isVoid(payment) && styles.voidAmount}
          >
            {formatMoney(payment.amount)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {`${describeAccount(payment.paymentMethod)}\n${time}`}
        </Text>
        {!!payment.reason && (
          <Text variant="caption" color="danger">
            {payment.reason}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
  },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  voidAmount: { textDecorationLine: 'line-through' },
});
