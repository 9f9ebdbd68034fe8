import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Card, Icon, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Station } from '@/types/finder';
import { formatRelativeTime } from '@/utils/dates';
import { formatPricePerGallon } from '@/utils/money';
import { buildStationLabel, describeBest, describeDistance } from '@/utils/stations';

import { StationBadges } from './StationBadges';
import { TotalCostRow } from './TotalCostRow';

interface StationSummaryProps {
  station: Station;
  isBest: boolean;
}

interface StationCardProps extends StationSummaryProps {
  onPress: (station: Station) => void;
}

export const StationCard = memo(function StationCard({
  station,
  isBest,
  onPress,
}: StationCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortWindow() && !isLargeText;
  const Summary = isCompact ? CompactSummary : FullSummary;
  const { totalCost, detour, savingAgainstNearest } = station;
  return (
    <Card
      testID="station-card"
      label={buildStationLabel(station, isBest)}
      onPress={() => onPress(station)}
      style={[styles.card, isCompact && styles.compactCard, isBest && styles.bestCard]}
    >
      <Summary station={station} isBest={isBest} />
      {totalCost && detour && (
        <TotalCostRow totalCost={totalCost} saving={savingAgainstNearest} detour={detour} />
      )}
    </Card>
  );
});

function FullSummary({ station, isBest }: StationSummaryProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, address, price, isOpen, detour, tripDistance } = station;
  const age = price && formatRelativeTime(price.observedAt);
  const street = address?.split(',')[0];
  // A road distance and its duration fill the line.
  const suffix = !tripDistance && (isLargeText ? age : street);
  return (
    <>
      <View style={isLargeText ? styles.stack : styles.row}>
        {!isLargeText && <Avatar name={name} size={40} tone={isBest ? 'success' : 'neutral'} />}
        <View style={!isLargeText && styles.text}>
          <Text variant="rowTitle" numberOfLines={isLargeText ? 3 : 2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {[describeDistance(station), suffix].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <StationPrices station={station} isBest={isBest} />
      </View>
      {(price || detour || isOpen === false) && (
        <View style={styles.badges}>
          {isBest && <Badge tone="success" icon="trophy" label={describeBest(station)} />}
          <StationBadges station={station} />
          {age && !isLargeText && (
            <Text variant="caption" color="textHint" align="right" style={styles.age}>
              {age}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

/** Omits the street and the price's age, so that two stations fit under the map. */
function CompactSummary({ station, isBest }: StationSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.text, styles.compactText]}>
        <View style={styles.nameRow}>
          {isBest && <Icon name="trophy" size={14} color="success" />}
          <Text variant="rowTitle" numberOfLines={1} style={styles.text}>
            {station.name}
          </Text>
        </View>
        <View style={styles.badges}>
          <Text variant="caption" color="textSecondary">
            {describeDistance(station)}
          </Text>
          <StationBadges station={station} />
        </View>
      </View>
      <StationPrices station={station} isBest={isBest} />
    </View>
  );
}

function StationPrices({ station: { price }, isBest }: StationSummaryProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (!price) {
    return (
      <Text variant="label" color="textHint">
        No price
      </Text>
    );
  }
  return (
    <View style={isLargeText ? styles.inlinePrices : styles.prices}>
      <Text variant="figure" color={isBest ? 'success' : 'text'}>
        {formatPricePerGallon(price.net)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatPricePerGallon(price.posted)} posted
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md },
  compactCard: { paddingVertical: SPACING.sm },
  bestCard: { borderColor: colors.success },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stack: { gap: SPACING.xs },
  text: { flex: 1, gap: 1 },
  compactText: { gap: 3 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  prices: { alignItems: 'flex-end' },
  inlinePrices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
  age: { flexGrow: 1 },
}));
