import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Skeleton, SkeletonList, Text } from '@/components/ui';
import {
  CARD_ARTWORK_COLOR,
  CARD_CHIP_GRADIENT,
  CARD_CHIP_LINE_COLOR,
  CARD_STATES,
} from '@/constants/cards';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CardSummary } from '@/types/cards';
import { expandCardMask, formatCardName, formatDriverName } from '@/utils/cards';

const CARD_HEIGHT = 196;
const ARTWORK_DIAMETERS = [380, 270, 160];

export function CardVisual({ card }: { card: CardSummary }): ReactNode {
  const styles = useStyles();
  const { fleet } = useCurrentUser();
  const { label, icon, gradient } = CARD_STATES[card.state];
  const holderName = formatDriverName(card.driver);
  return (
    <View
      accessible
      role="img"
      aria-label={`${expandCardMask(formatCardName(card.last4))}, ${holderName}, ${label}`}
      style={styles.frame}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        {ARTWORK_DIAMETERS.map((size) => (
          <View
            key={size}
            style={[
              styles.artwork,
              { width: size, height: size, right: -size / 2, bottom: -size / 2 },
            ]}
          />
        ))}
        <View style={styles.topRow}>
          <View style={styles.brand}>
            <Icon name="water" size={18} color="onHero" />
            <Text variant="cardTitle" color="onHero">
              Netgallon
            </Text>
          </View>
          <View style={styles.status}>
            <Icon name={icon} size={12} color="onHero" />
            <Text variant="micro" color="onHero">
              {label}
            </Text>
          </View>
        </View>
        <View style={styles.numberRow}>
          <LinearGradient colors={CARD_CHIP_GRADIENT} style={styles.chip}>
            <View style={styles.chipBand} />
            <View style={styles.chipCenter} />
          </LinearGradient>
          <Text
            variant="figure"
            color="onHero"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.number}
          >
            •••• {card.last4 ?? '••••'}
          </Text>
        </View>
        <View>
          <Text variant="cardTitle" color="onHero" numberOfLines={2}>
            {holderName}
          </Text>
          <Text variant="caption" color="onHeroSecondary" numberOfLines={1}>
            {fleet?.name}
          </Text>
        </View>
      </LinearGradient>
    </View>
  );
}

export function CardVisualSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={CARD_HEIGHT} radius={RADIUS.xl} />
      <SkeletonList rowCount={3} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADIUS.xl, ...SHADOWS.raised },
  face: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    padding: SPACING.lg + 2,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.heroOverlay,
    overflow: 'hidden',
  },
  artwork: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: CARD_ARTWORK_COLOR },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.backdrop,
  },
  numberRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  number: { flexShrink: 1, letterSpacing: 3 },
  chip: { width: 42, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  chipBand: {
    position: 'absolute',
    width: '100%',
    height: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: CARD_CHIP_LINE_COLOR,
  },
  chipCenter: {
    width: 15,
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: CARD_CHIP_LINE_COLOR,
  },
}));
