import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { GRADIENTS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schema } from '@/types/schema';
import { formatMoney } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { formatRoundedGallons } from '@/utils/transactions';

export function SavingsSummary({ totals }: { totals: Schema<'SavingsTotals'> }): ReactNode {
  const styles = useStyles();
  const figures = [
    { label: 'Spent', value: formatMoney(totals.total) },
    { label: 'Gallons', value: formatRoundedGallons(totals.gallons) },
    { label: 'Missed savings', value: formatMoney(totals.missedSavings) },
  ];
  return (
    <LinearGradient colors={GRADIENTS.green} style={styles.card} testID="savings-summary">
      <View accessible>
        <Text variant="label" color="onHeroSecondary">
          Discounts earned
        </Text>
        <Text variant="hero" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totals.discountTotal)}
        </Text>
        <Text color="onHeroSecondary">on {formatCount(totals.purchaseCount, 'purchase')}</Text>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="caption" color="onHeroSecondary">
              {label}
            </Text>
            <Text variant="rowTitle" color="onHero" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.xl },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.heroOverlay,
  },
}));
