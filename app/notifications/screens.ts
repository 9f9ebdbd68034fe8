import type { ScreenMap } from '@/types/navigation';

import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationScreens: ScreenMap = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
