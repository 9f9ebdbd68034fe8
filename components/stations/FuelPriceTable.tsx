import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { type Fuel, FUEL_LABELS } from '@/constants/fuels';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schema } from '@/types/schema';
import { formatRelativeTime } from '@/utils/dates';
import { formatPricePerGallon } from '@/utils/money';
import { describeDiscount, hasDiscount, isPriceOutdated } from '@/utils/stations';

const COLUMN_TITLES = ['Posted', 'Discount', 'Net'];
/** At large text sizes a price would otherwise wrap between its digits. */
const CELL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.5 };

interface FuelPriceTableProps {
  prices: Schema<'StationPrice'>[];
  selectedFuel: Fuel;
  onSelect: (fuel: Fuel) => void;
}

export function FuelPriceTable({ prices, selectedFuel, onSelect }: FuelPriceTableProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (prices.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Prices per gallon" style={styles.table}>
      <View aria-hidden style={[styles.columns, styles.header]}>
        {!isLargeText && (
          <Text variant="micro" color="textSecondary" style={styles.nameColumn}>
            Per gallon
          </Text>
        )}
        {COLUMN_TITLES.map((title) => (
          <Text
            key={title}
            variant="micro"
            color="textSecondary"
            {...CELL_PROPS}
            style={styles.cell}
          >
            {title}
          </Text>
        ))}
      </View>
      {prices.map((price) => (
        <FuelPriceRow
          key={price.fuel}
          price={price}
          isSelected={price.fuel === selectedFuel}
          onPress={() => onSelect(price.fuel)}
        />
      ))}
    </View>
  );
}

interface FuelPriceRowProps {
  price: Schema<'StationPrice'>;
  isSelected: boolean;
  onPress: () => void;
}

function FuelPriceRow({ price, isSelected, onPress }: FuelPriceRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = FUEL_LABELS[price.fuel];
  const posted = formatPricePerGallon(price.posted);
  const net = formatPricePerGallon(price.net);
  const age = formatRelativeTime(price.observedAt);
  const isOutdated = isPriceOutdated(price);
  const label = `${name}: ${net} net, ${posted} posted, ${describeDiscount(price)}, ${age}`;
  return (
    <Touchable
      role="radio"
      aria-label={isOutdated ? `${label}, may be outdated` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, !isLargeText && styles.columns, isSelected && styles.selectedRow]}
    >
      <View style={isLargeText ? styles.nameLine : styles.nameColumn}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color={isOutdated ? 'warning' : 'textSecondary'}>
          {age}
        </Text>
      </View>
      <View style={[styles.amounts, !isLargeText && styles.amountColumns]}>
        <Text color="textSecondary" isTabular {...CELL_PROPS} style={styles.cell}>
          {posted}
        </Text>
        <Text color="textSecondary" isTabular {...CELL_PROPS} style={styles.cell}>
          {hasDiscount(price) ? formatPricePerGallon(price.discount) : '–'}
        </Text>
        <Text variant="rowTitle" isTabular {...CELL_PROPS} style={styles.cell}>
          {net}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  row: {
    paddingHorizontal: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  nameColumn: { flex: 1.05 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  amounts: { flexDirection: 'row', alignItems: 'baseline' },
  amountColumns: { flex: COLUMN_TITLES.length },
  cell: { flex: 1, textAlign: 'right' },
}));
