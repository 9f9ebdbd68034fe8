import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import type { Payment } from '@/types/billing';
import { formatDateTime } from '@/utils/dates';
import { describeAccount } from '@/utils/invoices';
import { formatMoney } from '@/utils/money';

import { PAYMENT_APPEARANCES } from './paymentStatuses';

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const time = formatDateTime(payment.at, useFleetTimeZone());
  const { title, icon, tone } = PAYMENT_APPEARANCES[payment.status];
  const isVoid = payment.status === 'failed' || payment.status === 'returned';
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.text}>
        <View style={styles.heading}>
          <Text variant="rowTitle">{title}</Text>
          <Text
            variant="rowTitle"
            color={isVoid ? 'textSecondary' : 'text'}
            isTabular
            style={isVoid && styles.voidAmount}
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
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  voidAmount: { textDecorationLine: 'line-through' },
});
