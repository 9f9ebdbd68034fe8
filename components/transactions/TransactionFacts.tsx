import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, DetailRow, ListRow } from '@/components/ui';
import { FUEL_LABELS } from '@/constants/fuels';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsManager } from '@/hooks/useCurrentUser';
import type { Schema } from '@/types/schema';
import { formatDriverName } from '@/utils/cards';
import { formatMoney } from '@/utils/money';

/** Who bought and where, with links to the card and to a refund's purchase. */
export function TransactionFacts({
  transaction,
}: {
  transaction: Schema<'TransactionDetail'>;
}): ReactNode {
  const { navigate, replace } = useAppNavigation();
  const isManager = useIsManager();
  const { card, driver, station, fuel, gallons, odometer, pumpAmount, purchaseId } = transaction;
  return (
    <>
      <Card style={styles.card}>
        {purchaseId && pumpAmount && (
          <DetailRow label="Before discount" value={formatMoney(pumpAmount)} />
        )}
        {fuel && !gallons && <DetailRow label="Fuel" value={FUEL_LABELS[fuel]} />}
        <DetailRow label="Driver" value={formatDriverName(driver)} />
        <DetailRow label="Card" value={`Ending in ${card.last4}`} />
        {gallons && (
          <DetailRow
            label="Odometer"
            value={odometer === null ? 'Not entered' : `${odometer.toLocaleString('en-US')} mi`}
          />
        )}
        {!!station?.address && (
          <DetailRow label="Address" value={station.address.replace(', ', ',\n')} />
        )}
      </Card>
      {purchaseId && (
        <ListRow
          icon="receipt-outline"
          title="Original purchase"
          onPress={() => replace('TransactionDetail', { transactionId: purchaseId })}
        />
      )}
      {isManager && (
        <ListRow
          icon="card-outline"
          title="Manage card"
          subtitle="Change its limits or turn it off"
          onPress={() => navigate('CardDetail', { cardId: card.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
