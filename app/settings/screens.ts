import type { ScreenMap } from '@/types/navigation';

export const settingsScreens: ScreenMap = {};
