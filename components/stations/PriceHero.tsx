import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { type Fuel, FUEL_LABELS } from '@/constants/fuels';
import { GRADIENTS, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { StationPrice } from '@/types/finder';
import { formatRelativeTime } from '@/utils/dates';
import { formatPricePerGallon } from '@/utils/money';
import { describeDiscount, isPriceOutdated } from '@/utils/stations';

interface PriceHeroProps {
  fuel: Fuel;
  price: StationPrice | null;
}

export function PriceHero({ fuel, price }: PriceHeroProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (!price) {
    return (
      <LinearGradient colors={GRADIENTS.slate} style={styles.hero}>
        <Text variant="heading" color="onHero">
          No {fuel} price
        </Text>
        <Text color="onHeroSecondary">
          This station hasn&apos;t reported one, and may not sell it.
        </Text>
      </LinearGradient>
    );
  }
  return (
    <LinearGradient colors={GRADIENTS.blue} style={styles.hero}>
      <View style={styles.row}>
        <View accessible>
          <Text variant="label" color="onHeroSecondary">
            {FUEL_LABELS[fuel]} net price
          </Text>
          <Text variant="hero" color="onHero">
            {formatPricePerGallon(price.net)}
          </Text>
        </View>
        <View accessible style={isLargeText ? styles.stackedBreakdown : styles.breakdown}>
          <Text color="onHeroSecondary">{formatPricePerGallon(price.posted)} posted</Text>
          <Text variant="rowTitle" color="onHero">
            {describeDiscount(price)}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="onHeroSecondary">
          Updated {formatRelativeTime(price.observedAt)}
        </Text>
        {isPriceOutdated(price) && <Badge tone="warning" icon="warning" label="May be outdated" />}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.lg },
  breakdown: { alignItems: 'flex-end' },
  stackedBreakdown: { width: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
