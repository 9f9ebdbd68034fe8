import type { ScreenMap } from '@/types/navigation';

export const notificationScreens: ScreenMap = {};
