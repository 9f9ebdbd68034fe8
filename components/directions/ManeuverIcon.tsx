import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import type { Maneuver } from '@/types/route';

/** Stroke paths on a 24 × 24 grid. `branch` is a road that the route does not take. */
interface Glyph {
  path: string;
  branch?: string;
  isMirrored?: boolean;
}

const STRAIGHT = { path: 'M12 21V4M6.5 9.5 12 4l5.5 5.5' };
const SLIGHT_RIGHT = { path: 'M8 21v-6a4 4 0 0 1 1.2-2.8L17 4.5M10.5 4.5H17V11' };
const RIGHT = { path: 'M5 21v-8a4 4 0 0 1 4-4h11M15 4l5 5-5 5' };
const SHARP_RIGHT = { path: 'M6 21V6.5a1.7 1.7 0 0 1 2.9-1.2L19 15.5M19 9v6.5h-6.5' };
const U_TURN_RIGHT = { path: 'M5 21V9a5.5 5.5 0 0 1 11 0v8M11.5 13l4.5 4.5 4.5-4.5' };
const FORK_RIGHT = {
  path: 'M11 21v-6a4 4 0 0 1 1.2-2.8L19.5 5M14 4.5h6v6',
  branch: 'M11 15a4 4 0 0 0-1.2-2.8L4 6.5',
};

const GLYPHS: Record<Maneuver, Glyph> = {
  depart: { path: 'M12 3.5 19 20l-7-3.5L5 20z' },
  arrive: { path: 'M6 21V4h13l-3 4.5 3 4.5H6' },
  straight: STRAIGHT,
  slight_right: SLIGHT_RIGHT,
  slight_left: { ...SLIGHT_RIGHT, isMirrored: true },
  right: RIGHT,
  left: { ...RIGHT, isMirrored: true },
  sharp_right: SHARP_RIGHT,
  sharp_left: { ...SHARP_RIGHT, isMirrored: true },
  u_turn_right: U_TURN_RIGHT,
  u_turn_left: { ...U_TURN_RIGHT, isMirrored: true },
  fork_right: FORK_RIGHT,
  fork_left: { ...FORK_RIGHT, isMirrored: true },
  merge: { path: 'M6 21c0-5 6-5 6-10V4M7 8.5l5-5 5 5', branch: 'M18 21c0-5-6-5-6-10' },
  roundabout: {
    path: 'M10 22v-4a5 5 0 0 0 3.5-8.5L20 3M15 3h5v5',
    branch: 'M13.5 9.5A5 5 0 1 0 10 18',
  },
  ferry: { path: 'M4 12h16l-2.5 5h-11zM8 12V7h8v5M12 7V4M4 21c3-2 5 1.5 8 0s5 1.5 8 0' },
};

interface ManeuverIconProps {
  maneuver: Maneuver;
  size: number;
  color: ColorName;
}

export function ManeuverIcon({ maneuver, size, color }: ManeuverIconProps): ReactNode {
  const { path, branch, isMirrored } = GLYPHS[maneuver];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" testID={`maneuver-${maneuver}`} aria-hidden>
      <G
        fill="none"
        stroke={useTheme().colors[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored ? 'matrix(-1 0 0 1 24 0)' : undefined}
      >
        {branch && <Path d={branch} opacity={0.4} />}
        <Path d={path} />
      </G>
    </Svg>
  );
}
