import type { ScreenMap } from '@/types/navigation';

import { DirectionsScreen } from './DirectionsScreen';

export const directionsScreens: ScreenMap = { Directions: DirectionsScreen };
