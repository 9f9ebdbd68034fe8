import type { ScreenMap } from '@/types/navigation';

export const userScreens: ScreenMap = {};
