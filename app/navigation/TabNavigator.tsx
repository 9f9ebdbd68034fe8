import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { TABS } from '@/constants/tabs';
import { useUnreadCount } from '@/hooks/notifications/useInbox';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { MEMBER_SCREENS } from './memberScreens';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactNode {
  const tabs = TABS[useCurrentUser().role];
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={MEMBER_SCREENS[name] as ComponentType}
          options={{ tabBarBadge: name === 'Inbox' ? unreadCount : undefined }}
        />
      ))}
    </Tabs.Navigator>
  );
}
