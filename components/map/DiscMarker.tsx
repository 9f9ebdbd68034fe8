import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/map';

/** Vector glyphs: a phone could draw the marker before an icon font has loaded. */
const VARIANTS = {
  position: { size: 22, fill: MAP_COLORS.user, glyph: null },
  heading: { size: 40, fill: MAP_COLORS.selected, glyph: 'M16 8l6 15-6-3.5-6 3.5z' },
  start: { size: 24, fill: MAP_COLORS.selected, glyph: 'M16 11a5 5 0 1 0 0 10 5 5 0 0 0 0-10z' },
  destination: {
    size: 32,
    fill: MAP_COLORS.destination,
    glyph: 'M11 9h12l-2.5 4.5L23 18H13v6h-2z',
  },
};

export type DiscVariant = keyof typeof VARIANTS;

export function DiscMarker({ variant }: { variant: DiscVariant }): ReactNode {
  const { size, fill, glyph } = VARIANTS[variant];
  const strokeWidth = glyph ? 2.5 : 4;
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Circle
        cx={16}
        cy={16}
        r={14}
        fill={fill}
        stroke={MAP_COLORS.text}
        strokeWidth={strokeWidth}
      />
      {glyph && <Path d={glyph} fill={MAP_COLORS.text} />}
    </Svg>
  );
}
