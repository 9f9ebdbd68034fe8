import type { ReactNode } from 'react';

import { TABS } from '@/constants/tabs';
import { useProfileRefresh } from '@/hooks/auth/useProfileRefresh';
import { usePushNotifications } from '@/hooks/notifications/usePushNotifications';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { MEMBER_SCREENS } from './memberScreens';
import { ScreenStack } from './ScreenStack';
import { TabNavigator } from './TabNavigator';

/** The app of a signed-in member of a fleet. */
export function MainNavigator(): ReactNode {
  const { role } = useCurrentUser();
  useProfileRefresh();
  usePushNotifications();

  const stackEntries = Object.entries(MEMBER_SCREENS).filter(
    ([name]) => !TABS[role].some((tab) => tab.name === name),
  );
  return <ScreenStack screens={{ Tabs: TabNavigator, ...Object.fromEntries(stackEntries) }} />;
}
