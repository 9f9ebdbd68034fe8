import type { ScreenMap } from '@/types/navigation';

export const savingsScreens: ScreenMap = {};
