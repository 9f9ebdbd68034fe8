import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/ui';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import type { Payment } from '@/types/billing';
import { formatDateTime } from '@/utils/dates';
import { describeAccount } from '@/utils/invoices';
import { formatMoney } from '@/utils/money';

import { PAYMENT_APPEARANCES } from './paymentStatuses';

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const time = formatDateTime(payment.at, useFleetTimeZone());
  const appearance = PAYMENT_APPEARANCES[payment.status];
  const isVoid = payment.status === 'failed' || payment.status === 'returned';
  return (
    <ListRow
      {...appearance}
      subtitle={`${time}\n${describeAccount(payment.paymentMethod)}`}
      trailing={
        <Text
          variant="rowTitle"
          color={isVoid ? 'textSecondary' : 'text'}
          isTabular
          style={isVoid && { textDecorationLine: 'line-through' }}
        >
          {formatMoney(payment.amount)}
        </Text>
      }
    >
      {!!payment.reason && (
        <Text variant="caption" color="danger">
          {payment.reason}
        </Text>
      )}
    </ListRow>
  );
}
