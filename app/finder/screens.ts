import type { ScreenMap } from '@/types/navigation';

export const finderScreens: ScreenMap = {};
