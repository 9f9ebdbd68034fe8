import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { roundUpAxisMaximum } from '@/utils/chartScale';

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.66;
const GRID_FRACTIONS = [1, 0.5, 0];
// The plot has a fixed height, which three larger labels would exceed.
const AXIS_TEXT_PROPS = {
  variant: 'caption',
  color: 'textHint',
  maxFontSizeMultiplier: 1.3,
} as const;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartPoint {
  label: string;
  value: number;
}

interface BarChartProps {
  label: string;
  points: ChartPoint[];
  formatValue: (value: number) => string;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

/** A tap, a drag or a screen reader's adjust gesture selects a bar. */
export function BarChart({
  label,
  points,
  formatValue,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maximum = roundUpAxisMaximum(Math.max(...points.map(({ value }) => value)));
  const slotWidth = width / points.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const activeIndex = selectedIndex ?? points.length - 1;
  const activePoint = points[activeIndex];

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), points.length - 1));
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));
  }

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <View
          accessible
          // iOS derives no adjustable trait from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={activePoint && `${activePoint.label}, ${formatValue(activePoint.value)}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderMove={handleTouch}
          onResponderRelease={handleTouch}
          style={styles.touchArea}
        >
          <Svg width={width} height={PLOT_HEIGHT + 1} style={styles.drawing}>
            {GRID_FRACTIONS.map((fraction) => {
              const y = PLOT_HEIGHT * (1 - fraction) + 0.5;
              return <Line key={fraction} x2={width} y1={y} y2={y} stroke={colors.border} />;
            })}
            {points.map(({ value }, index) => {
              const height = Math.max((value / maximum) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
              return (
                <Rect
                  key={index}
                  x={slotWidth * index + (slotWidth - barWidth) / 2}
                  y={PLOT_HEIGHT - height}
                  width={barWidth}
                  height={height}
                  rx={Math.min(barWidth / 2, height / 2, 4)}
                  fill={value > 0 ? colors.accent : colors.border}
                  opacity={selectedIndex === null || index === selectedIndex ? 1 : 0.35}
                />
              );
            })}
          </Svg>
        </View>
        <View aria-hidden style={styles.dateAxis}>
          {[0, points.length - 1].map((index, position) => (
            <Text key={position} {...AXIS_TEXT_PROPS}>
              {points[index]?.label}
            </Text>
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.valueAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <Text key={fraction} {...AXIS_TEXT_PROPS} align="right" isTabular>
            {formatValue(maximum * fraction)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  plot: { flex: 1, gap: SPACING.xs },
  touchArea: { height: PLOT_HEIGHT + 1 },
  // Touches must land on the parent, so that `locationX` is measured from its edge.
  drawing: { position: 'absolute', pointerEvents: 'none' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  valueAxis: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + 2 * SPACING.sm,
    marginTop: -SPACING.sm,
  },
});
