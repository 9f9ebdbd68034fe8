import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { type Fuel, FUEL_LABELS } from '@/constants/fuels';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schema } from '@/types/schema';
import { formatRelativeTime } from '@/utils/dates';
import { formatPricePerGallon } from '@/utils/money';
import { isPriceOutdated } from '@/utils/stations';

const COLUMN_TITLES = ['Posted', 'Discount', 'Net'];
/** At large text sizes a price would otherwise wrap between its digits. */
const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true };

interface FuelPriceTableProps {
  prices: Schema<'StationPrice'>[];
  selectedFuel: Fuel;
  onSelect: (fuel: Fuel) => void;
}

export function FuelPriceTable({ prices, selectedFuel, onSelect }: FuelPriceTableProps): ReactNode {
  const styles = useStyles();
  if (prices.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Prices per gallon" style={styles.table}>
      <View aria-hidden style={styles.header}>
        <Text variant="micro" color="textSecondary" style={styles.name}>
          Per gallon
        </Text>
        {COLUMN_TITLES.map((title) => (
          <Text
            key={title}
            variant="micro"
            color="textSecondary"
            {...SHRINK_TO_FIT}
            style={styles.amount}
          >
            {title}
          </Text>
        ))}
      </View>
      {prices.map((price) => {
        const [posted, discount, net] = [price.posted, price.discount, price.net].map(
          formatPricePerGallon,
        );
        const name = FUEL_LABELS[price.fuel];
        const isOutdated = isPriceOutdated(price);
        const age = formatRelativeTime(price.observedAt);
        return (
          <Touchable
            key={price.fuel}
            role="radio"
            aria-label={`${name}: ${net} net, ${posted} posted, ${discount} discount, ${age}${isOutdated ? ', may be outdated' : ''}`}
            aria-checked={price.fuel === selectedFuel}
            onPress={() => onSelect(price.fuel)}
            style={[styles.row, price.fuel === selectedFuel && styles.selectedRow]}
          >
            <View style={styles.name}>
              <Text variant="label">{name}</Text>
              <Text variant="caption" color={isOutdated ? 'warning' : 'textSecondary'}>
                {age}
              </Text>
            </View>
            <Text color="textSecondary" isTabular {...SHRINK_TO_FIT} style={styles.amount}>
              {posted}
            </Text>
            <Text color="textSecondary" isTabular {...SHRINK_TO_FIT} style={styles.amount}>
              {Number(price.discount) > 0 ? discount : '–'}
            </Text>
            <Text variant="rowTitle" isTabular {...SHRINK_TO_FIT} style={styles.amount}>
              {net}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: { flexDirection: 'row', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  name: { flex: 1.4 },
  amount: { flex: 1, textAlign: 'right' },
}));
