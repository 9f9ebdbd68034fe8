import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MAP_COLORS, PIN_COLORS } from '@/constants/map';
import { FONTS, MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';

interface PricePinProps {
  label: string;
  tone: keyof typeof PIN_COLORS;
  /** The number of other stations that this pin stands for. */
  hiddenCount: number;
}

export function PricePin({ label, tone, hiddenCount }: PricePinProps): ReactNode {
  const { fill, text } = PIN_COLORS[tone];
  return (
    <View style={styles.target}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <Text allowFontScaling={false} style={[styles.label, { color: text }]}>
          {label}
        </Text>
        {hiddenCount > 0 && (
          <View style={styles.count}>
            <Text allowFontScaling={false} style={styles.countLabel}>
              +{hiddenCount}
            </Text>
          </View>
        )}
      </View>
      <View style={[styles.pointer, { borderTopColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 27,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: MAP_COLORS.land,
  },
  label: { fontFamily: FONTS.bold, fontSize: 12, letterSpacing: -0.2 },
  count: {
    height: 19,
    justifyContent: 'center',
    marginLeft: 4,
    marginRight: -5,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: MAP_COLORS.clusterCount,
  },
  countLabel: { fontFamily: FONTS.semibold, fontSize: 11, color: MAP_COLORS.text },
  pointer: {
    marginTop: -2,
    borderTopWidth: 7,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
