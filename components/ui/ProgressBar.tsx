import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1; NaN, as from 0 / 0, counts as 0. */
  fraction: number;
  label: string;
  tone?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'accent',
  trackColor = 'border',
  height = 8,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { height, width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.pill, overflow: 'hidden' } });
