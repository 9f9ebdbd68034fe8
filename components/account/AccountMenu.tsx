import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CountBadge, Divider, type IconName, ListRow, SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useChatUnreadCount } from '@/hooks/chat/useChatUnreadCount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RouteName, RouteParams } from '@/types/navigation';

type ParameterlessRoute = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

interface MenuItem {
  route: ParameterlessRoute;
  icon: IconName;
  title: string;
  subtitle: string;
}

const FLEET_ITEMS: MenuItem[] = [
  {
    route: 'Users',
    icon: 'people-outline',
    title: 'Users',
    subtitle: 'Drivers, managers and invites',
  },
  {
    route: 'AccountSettings',
    icon: 'business-outline',
    title: 'Account settings',
    subtitle: 'Company, limits and fuels',
  },
  {
    route: 'LimitOverrides',
    icon: 'hand-left-outline',
    title: 'Limit requests',
    subtitle: 'One-time extras for drivers',
  },
  {
    route: 'Review',
    icon: 'flag-outline',
    title: 'Review queue',
    subtitle: 'Purchases to double-check',
  },
  {
    route: 'Chat',
    icon: 'chatbubbles-outline',
    title: 'Support chat',
    subtitle: 'Talk to a Netgallon agent',
  },
];

const BILLING_ITEMS: MenuItem[] = [
  { route: 'Invoices', icon: 'document-text-outline', title: 'Invoices', subtitle: 'View and pay' },
  {
    route: 'PaymentMethods',
    icon: 'wallet-outline',
    title: 'Payment methods',
    subtitle: 'Your bank accounts',
  },
  {
    route: 'Savings',
    icon: 'stats-chart-outline',
    title: 'Savings report',
    subtitle: 'Discounts earned and missed',
  },
];

const MY_CARD_ITEM: MenuItem = {
  route: 'MyCard',
  icon: 'card-outline',
  title: 'My card',
  subtitle: 'The card assigned to you',
};

const NOTIFICATION_ITEM: MenuItem = {
  route: 'NotificationSettings',
  icon: 'notifications-outline',
  title: 'Notification settings',
  subtitle: 'Push and email for each event',
};

function MenuRow({ route, unreadCount, ...item }: MenuItem & { unreadCount: number }): ReactNode {
  const { navigate } = useAppNavigation();
  const unreadProps = unreadCount > 0 && {
    label: `${item.title}, ${unreadCount} unread`,
    trailing: <CountBadge count={unreadCount} />,
  };
  return <ListRow isPlain {...item} {...unreadProps} onPress={() => navigate(route)} />;
}

function MenuSection({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const chatUnreadCount = useChatUnreadCount();
  return (
    <>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {items.map((item, index) => (
          <Fragment key={item.route}>
            {index > 0 && <Divider />}
            <MenuRow {...item} unreadCount={item.route === 'Chat' ? chatUnreadCount : 0} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

/** Links to the screens of the user's role that have no tab. */
export function AccountMenu(): ReactNode {
  const { role, hasPassword } = useCurrentUser();
  const personalItems: MenuItem[] = [
    NOTIFICATION_ITEM,
    {
      route: 'SetPassword',
      icon: 'key-outline',
      title: hasPassword ? 'Change password' : 'Set a password',
      subtitle: hasPassword ? 'Signs out your other phones' : 'Sign in without an email link',
    },
  ];
  if (role === 'driver') return <MenuSection title="Settings" items={personalItems} />;
  return (
    <>
      <MenuSection title="Fleet" items={FLEET_ITEMS} />
      <MenuSection title="Billing" items={BILLING_ITEMS} />
      <MenuSection title="You" items={[MY_CARD_ITEM, ...personalItems]} />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs, paddingHorizontal: 14 } });
