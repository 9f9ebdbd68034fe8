import type { ScreenMap } from '@/types/navigation';

export const chatScreens: ScreenMap = {};
