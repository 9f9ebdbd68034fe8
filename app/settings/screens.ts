import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { AccountSettingsScreen } from './AccountSettingsScreen';

export const settingsScreens: ScreenMap = {
  AccountSettings: requireManager(AccountSettingsScreen),
};
