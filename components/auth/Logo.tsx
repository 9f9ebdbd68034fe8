import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** A drop of fuel with a navigation arrow cut out, as in assets/logo.svg. */
const LOGO_PATH =
  'M47 7a4 4 0 0 1 6 0c11 13 29 34 29 55a32 32 0 0 1-64 0C18 41 36 20 47 7ZM50 42 35 77l15-7 15 7Z';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO_PATH} fillRule="evenodd" fill={useTheme().colors.onHero} />
    </Svg>
  );
}
