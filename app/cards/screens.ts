import type { ScreenMap } from '@/types/navigation';

export const cardScreens: ScreenMap = {};
