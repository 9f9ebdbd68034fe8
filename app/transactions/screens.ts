import type { ScreenMap } from '@/types/navigation';

export const transactionScreens: ScreenMap = {};
