import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Card, Icon, Text } from '@/components/ui';
import { RADIUS, SPACING, WRAPPING_ROW } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Station } from '@/types/finder';
import { formatRelativeTime } from '@/utils/dates';
import { formatMoney, formatPricePerGallon } from '@/utils/money';
import {
  describeDetour,
  describeDistance,
  describeSaving,
  isPriceOutdated,
} from '@/utils/stations';

interface StationCardProps {
  station: Station;
  isBest: boolean;
  onPress: (station: Station) => void;
}

export const StationCard = memo(function StationCard({
  station,
  isBest,
  onPress,
}: StationCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, address, price, isOpen, totalCost, tripDistance } = station;
  const street = tripDistance ? undefined : address?.split(',')[0];
  return (
    <Card
      testID="station-card"
      onPress={() => onPress(station)}
      style={[styles.card, isBest && styles.bestCard]}
    >
      <View style={[styles.row, isLargeText && WRAPPING_ROW.row]}>
        <Avatar name={name} size={40} tone={isBest ? 'success' : 'neutral'} />
        <View style={[styles.fill, isLargeText && WRAPPING_ROW.text]}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={street ? 1 : 2}>
            {[describeDistance(station), street].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {price ? (
          <View>
            <Text variant="figure" color={isBest ? 'success' : 'text'} align="right">
              {formatPricePerGallon(price.net)}
            </Text>
            <Text variant="caption" color="textSecondary" align="right">
              {formatPricePerGallon(price.posted)} posted
            </Text>
          </View>
        ) : (
          <Text variant="label" color="textHint">
            No price
          </Text>
        )}
      </View>
      {station.detour && <TripCost station={station} detour={station.detour} />}
      {(price || isOpen === false) && (
        <View style={styles.badges}>
          {isBest && (
            <Badge tone="success" icon="trophy" label={totalCost ? 'Lowest total' : 'Cheapest'} />
          )}
          {price && <DiscountBadge discount={price.discount} />}
          {isOpen === false && <Badge tone="danger" label="Closed" />}
          {price && isPriceOutdated(price) && <Badge tone="warning" label="May be outdated" />}
          {price && (
            <Text variant="caption" color="textHint" align="right" style={styles.age}>
              {formatRelativeTime(price.observedAt)}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
});

function DiscountBadge({ discount }: { discount: string }): ReactNode {
  if (Number(discount) === 0) return <Badge label="No discount" />;
  return <Badge tone="accent" icon="pricetag" label={`${formatPricePerGallon(discount)} off`} />;
}

interface TripCostProps {
  station: Station;
  detour: NonNullable<Station['detour']>;
}

function TripCost({ station, detour }: TripCostProps): ReactNode {
  const styles = useStyles();
  const { totalCost, savingAgainstNearest } = station;
  const isSaving = Number(savingAgainstNearest) > 0;
  return (
    <View style={styles.tripCost}>
      {!totalCost && <Icon name="git-branch-outline" size={14} color="textSecondary" />}
      <View style={styles.fill}>
        {!!totalCost && (
          <Text variant="label" color={isSaving ? 'success' : 'text'}>
            {describeSaving(savingAgainstNearest)}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {describeDetour(detour)}
        </Text>
      </View>
      {!!totalCost && (
        <View>
          <Text variant="rowTitle" align="right" isTabular>
            {formatMoney(totalCost)}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            total
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md },
  bestCard: { borderColor: colors.success },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  age: { flexGrow: 1 },
  tripCost: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.muted,
  },
}));
