import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/figures/Figure';
import { Card, DetailRow, Divider, ListRow } from '@/components/ui';
import { FUEL_LABELS } from '@/constants/fuels';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schema } from '@/types/schema';
import { formatGallons, formatMoney, formatPricePerGallon } from '@/utils/money';

/** How a posted purchase adds up, and where it would have cost less. */
export function PriceBreakdown({
  transaction,
}: {
  transaction: Schema<'TransactionDetail'>;
}): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { fuel, gallons, ppg, discount, netPpg, listedPpg, cheaperStation, cheaperNetPpg } =
    transaction;
  if (!fuel || !gallons || !ppg || !discount || !netPpg) return null;
  const hasDiscount = Number(discount) > 0;
  const isAboveListed = listedPpg !== null && Number(ppg) > Number(listedPpg);
  return (
    <>
      <Card style={styles.card}>
        <View style={[styles.tiles, !isLargeText && styles.tileRow]}>
          <Figure
            variant="title"
            label="Listed price"
            value={listedPpg ? formatPricePerGallon(listedPpg) : 'Unknown'}
            color={listedPpg ? 'text' : 'textSecondary'}
            style={styles.tile}
          />
          <Figure
            variant="title"
            label="Charged price"
            value={formatPricePerGallon(ppg)}
            style={styles.tile}
            color={isAboveListed ? 'danger' : 'text'}
          />
        </View>
        <View>
          <DetailRow
            label="Discount"
            value={hasDiscount ? `−${formatPricePerGallon(discount)}/gal` : 'None'}
            color={hasDiscount ? 'success' : 'text'}
          />
          <DetailRow label="Net price" value={`${formatPricePerGallon(netPpg)}/gal`} />
          <DetailRow label={FUEL_LABELS[fuel]} value={formatGallons(gallons)} />
        </View>
        <Divider />
        <View>
          <DetailRow label="Total" value={formatMoney(transaction.total)} isEmphasized />
          {hasDiscount && (
            <DetailRow
              label="Saved by discount"
              value={formatMoney(transaction.discountTotal)}
              color="success"
            />
          )}
        </View>
      </Card>
      {cheaperStation && cheaperNetPpg && (
        <ListRow
          icon="trending-down"
          tone="warning"
          title={`${formatMoney(transaction.missedSavings)} less at ${cheaperStation.name}`}
          subtitle={[
            `${formatPricePerGallon(cheaperNetPpg)}/gal net at the time, within 5\u00A0mi`,
            cheaperStation.address,
          ]
            .filter(Boolean)
            .join('\n')}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  tiles: { gap: SPACING.sm },
  tileRow: { flexDirection: 'row' },
  tile: {
    flexShrink: 1,
    width: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.muted,
  },
}));
