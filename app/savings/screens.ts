import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { ReviewScreen } from './ReviewScreen';
import { SavingsScreen } from './SavingsScreen';

export const savingsScreens: ScreenMap = {
  Review: requireManager(ReviewScreen),
  Savings: requireManager(SavingsScreen),
};
