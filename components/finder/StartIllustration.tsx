import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/map';

const GRID_OFFSETS = Array.from({ length: 15 }, (_, index) => index * 48 - 136);
const STREET_GRID = GRID_OFFSETS.map((offset) => `M${offset} -140V540M-140 ${offset}H540`).join('');
const HIGHWAYS = 'M-20 330C90 300 110 250 200 236S330 150 420 90M70 -20C90 110 290 250 310 420';
const PIN = 'M200 226c-18-22-28-35-28-50a28 28 0 0 1 56 0c0 15-10 28-28 50z';
const RING_RADII = [44, 88, 132];

/** Abstract streets, so that no real place is suggested. */
export function StartIllustration(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-14 200 200)">
          <Path d={STREET_GRID} stroke={MAP_COLORS.localRoad} strokeWidth={3} />
        </G>
        <Path d={HIGHWAYS} stroke={MAP_COLORS.minorRoad} strokeWidth={10} fill="none" />
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={200}
            cy={190}
            r={radius}
            fill={MAP_COLORS.searchAreaFill}
            stroke={MAP_COLORS.searchAreaStroke}
          />
        ))}
        <Path d={PIN} fill={MAP_COLORS.selected} stroke={MAP_COLORS.text} strokeWidth={3} />
        <Circle cx={200} cy={176} r={10} fill={MAP_COLORS.text} />
      </Svg>
    </View>
  );
}
