import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { MAP_MAX_FONT_SCALE } from '@/constants/map';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { usePosition } from '@/hooks/finder/usePosition';
import type { DevicePosition } from '@/hooks/location/useDevicePosition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Place } from '@/types/finder';
import type { Coordinate } from '@/types/geo';
import { formatAccuracy, isAccuracyPoor } from '@/utils/accuracy';

interface OriginCardProps {
  origin: Coordinate | null;
  start: Place | null;
}

function describePosition({ fix, status }: DevicePosition): string {
  if (fix) return `Accurate to ${formatAccuracy(fix)}`;
  return status === 'locating' ? 'Finding your position…' : 'Not available';
}

/** Names the search's origin and its accuracy. A press changes it. */
export function OriginCard({ origin, start }: OriginCardProps): ReactNode {
  const { navigate } = useAppNavigation();
  const position = usePosition();
  const title = start?.title ?? 'Your location';
  const subtitle = start ? `Start address · ${start.subtitle}` : describePosition(position);
  const isPoor = !start && position.fix !== null && isAccuracyPoor(position.fix);
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}. Change start`}
      onPress={() => navigate('DestinationSearch', { target: 'origin', near: origin ?? undefined })}
      style={styles.card}
    >
      <IconTile
        icon={start ? 'location' : 'navigate'}
        tone={isPoor ? 'warning' : 'accent'}
        size={40}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAP_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </View>
        <Text
          variant="caption"
          color={isPoor ? 'warning' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAP_MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
