import type { ScreenMap } from '@/types/navigation';

import { DestinationSearchScreen } from './DestinationSearchScreen';
import { FinderScreen } from './FinderScreen';

export const finderScreens: ScreenMap = {
  Finder: FinderScreen,
  DestinationSearch: DestinationSearchScreen,
};
