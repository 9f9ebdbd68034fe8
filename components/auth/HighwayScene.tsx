import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BACKDROP_COLORS as COLORS } from '@/constants/backdrop';

/** A highway that winds past a fuel station. It fills its parent, cropped from the top. */
export function HighwayScene(): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 190"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={112} cy={74} r={36} fill={COLORS.sun} opacity={0.14} />
      <Circle cx={112} cy={74} r={22} fill={COLORS.sun} />
      <Path d="M0 72C30 52 58 54 92 76S160 90 204 64 300 50 390 78V190H0Z" fill={COLORS.farHills} />
      <Path d="M0 100C60 82 120 98 180 94S310 80 390 96V190H0Z" fill={COLORS.nearHills} />
      <Path d="M0 132C90 112 260 118 390 124V190H0Z" fill={COLORS.ground} />
      <Path
        d="M196 93C178 101 208 108 178 124S90 160 30 190H226C218 160 250 138 232 119S190 101 201 93Z"
        fill={COLORS.road}
      />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M196 93C178 101 208 108 178 124S90 160 30 190M226 190C218 160 250 138 232 119S190 101 201 93"
          stroke={COLORS.roadEdge}
          strokeOpacity={0.45}
        />
        <Path
          d="M128 190C156 160 214 138 206 119 202 108 190 102 196 96"
          stroke={COLORS.centerLine}
          strokeWidth={2}
          strokeDasharray="9 9"
        />
      </G>
      <G transform="translate(270 92)">
        <Path d="M6 12H70L82 44H-6Z" fill={COLORS.light} opacity={0.12} />
        <Rect width={76} height={10} rx={3} fill={COLORS.light} />
        <Rect y={6} width={76} height={2} fill={COLORS.horizon} />
        <Path d="M12 10h3v34h-3ZM61 10h3v34h-3Z" fill={COLORS.roadEdge} />
        <Rect x={24} y={27} width={10} height={17} rx={2} fill={COLORS.light} />
        <Rect x={42} y={27} width={10} height={17} rx={2} fill={COLORS.light} />
        <Path d="M26 30h6v4h-6ZM44 30h6v4h-6Z" fill={COLORS.horizon} />
      </G>
    </Svg>
  );
}
