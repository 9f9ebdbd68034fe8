import type { ScreenMap } from '@/types/navigation';

export const dashboardScreens: ScreenMap = {};
