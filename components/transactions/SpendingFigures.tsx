import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Schema } from '@/types/schema';
import { formatMoney, toCents } from '@/utils/money';
import { formatRoundedGallons } from '@/utils/transactions';

export function SpendingFigures({ totals }: { totals: Schema<'SpendingTotals'> }): ReactNode {
  const figures = [
    { label: 'Purchases', value: totals.purchaseCount.toLocaleString('en-US') },
    { label: 'Gallons', value: formatRoundedGallons(totals.gallons) },
    {
      label: 'Discounts',
      value: formatMoney(totals.discountTotal),
      isPositive: toCents(totals.discountTotal) > 0,
    },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, isPositive }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="rowTitle" color={isPositive ? 'success' : 'text'} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
  figure: { gap: 2 },
});
