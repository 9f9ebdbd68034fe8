import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** Reanimated stops the pulse when the system's reduced motion setting is on. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADIUS.sm,
}: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulse]} />
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={RADIUS.md} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
