import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/figures/Figure';
import { FigureRow } from '@/components/figures/FigureRow';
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
      <View>
        <Figure
          variant="hero"
          color="onHero"
          label="Discounts earned"
          value={formatMoney(totals.discountTotal)}
        />
        <Text color="onHeroSecondary">on {formatCount(totals.purchaseCount, 'purchase')}</Text>
      </View>
      <View style={styles.figures}>
        <FigureRow figures={figures.map((figure) => ({ ...figure, color: 'onHero' }))} />
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.xl },
  figures: {
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.heroOverlay,
  },
}));
