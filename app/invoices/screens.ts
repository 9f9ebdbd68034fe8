import type { ScreenMap } from '@/types/navigation';

export const invoiceScreens: ScreenMap = {};
