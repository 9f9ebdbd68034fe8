import type { ScreenMap } from '@/types/navigation';

export const directionsScreens: ScreenMap = {};
