import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { InvoiceLine } from '@/types/billing';
import { formatDateTime } from '@/utils/dates';
import { formatGallons, formatMoney, formatPricePerGallon } from '@/utils/money';

export function InvoiceLineRow({ line }: { line: InvoiceLine }): ReactNode {
  const { navigate } = useAppNavigation();
  const time = formatDateTime(line.at, useFleetTimeZone());
  const isRefund = line.kind === 'refund';
  const isLargeText = useIsLargeText();
  const total = (
    <Text variant="rowTitle" color={isRefund ? 'success' : 'text'} isTabular>
      {formatMoney(line.total)}
    </Text>
  );
  return (
    <ListRow
      title={isRefund ? `Refund from ${line.stationName}` : line.stationName}
      subtitle={`${time} · ${line.driverName ?? `Card ${line.cardLast4}`}`}
      onPress={() => navigate('TransactionDetail', { transactionId: line.id })}
      trailing={!isLargeText && total}
    >
      {line.gallons !== null && line.netPpg !== null && (
        <Text variant="caption" color="textSecondary">
          {`${formatGallons(line.gallons)} at ${formatPricePerGallon(line.netPpg)}`}
        </Text>
      )}
      {isLargeText && total}
    </ListRow>
  );
}
