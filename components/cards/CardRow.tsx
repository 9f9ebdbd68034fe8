import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/ui';
import { CARD_CHIP_GRADIENT, CARD_STATES } from '@/constants/cards';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CardSummary } from '@/types/cards';
import { canPurchase, expandCardMask, formatCardName, formatDriverName } from '@/utils/cards';
import { formatMoney, formatWholeMoney } from '@/utils/money';

import { UsageBar } from './UsageBar';

export function CardRow({ card }: { card: CardSummary }): ReactNode {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { label, tone, gradient } = CARD_STATES[card.state];
  const isLargeText = useIsLargeText();
  const cardName = formatCardName(card.last4);
  const driverName = formatDriverName(card.driver);
  const usageText =
    canPurchase(card) &&
    `${formatMoney(card.usage.spentThisMonth)} of ${formatWholeMoney(card.monthlyLimit)} this month`;
  return (
    <Card
      label={[driverName, expandCardMask(cardName), label, usageText].filter(Boolean).join(', ')}
      onPress={() => navigate('CardDetail', { cardId: card.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        {!isLargeText && (
          <LinearGradient colors={gradient} style={styles.thumbnail}>
            <View style={styles.chip} />
            <Icon name="water" size={11} color="onHero" />
          </LinearGradient>
        )}
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={isLargeText ? 2 : 1}>
            {driverName}
          </Text>
          <View style={styles.details}>
            <Text color="textSecondary" isTabular>
              {cardName}
            </Text>
            <Badge label={label} tone={tone} />
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textHint" />
      </View>
      {usageText && (
        <View style={styles.usage}>
          <UsageBar spent={card.usage.spentThisMonth} limit={card.monthlyLimit} height={4} />
          <Text variant="caption" color="textSecondary" isTabular>
            {usageText}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: {
    width: 54,
    height: 36,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 6,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.heroOverlay,
  },
  chip: {
    width: 11,
    height: 8,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: CARD_CHIP_GRADIENT[0],
  },
  text: { flex: 1, gap: 3 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 3,
  },
  usage: { gap: 6 },
}));
