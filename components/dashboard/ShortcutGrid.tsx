import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CountBadge, type IconName, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useChatUnreadCount } from '@/hooks/chat/useChatUnreadCount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { RouteName } from '@/types/navigation';

const SHORTCUTS = [
  { route: 'Cards', label: 'Cards', icon: 'card' },
  { route: 'Transactions', label: 'Transactions', icon: 'receipt' },
  { route: 'Users', label: 'Users', icon: 'people' },
  { route: 'Invoices', label: 'Invoices', icon: 'document-text' },
  { route: 'PaymentMethods', label: 'Payment methods', icon: 'wallet' },
  { route: 'Savings', label: 'Savings', icon: 'stats-chart' },
  { route: 'Review', label: 'Review queue', icon: 'flag' },
  { route: 'LimitOverrides', label: 'Limit requests', icon: 'hand-left' },
  { route: 'NotificationSettings', label: 'Notifications', icon: 'notifications' },
  { route: 'Finder', label: 'Find fuel', icon: 'map' },
  { route: 'AccountSettings', label: 'Account settings', icon: 'settings' },
  { route: 'Chat', label: 'Support', icon: 'chatbubbles' },
] as const satisfies { route: RouteName; label: string; icon: IconName }[];

export function ShortcutGrid(): ReactNode {
  const { navigate } = useAppNavigation();
  const chatUnreadCount = useChatUnreadCount();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ route, label, icon }) => {
        const unreadCount = route === 'Chat' ? chatUnreadCount : 0;
        return (
          <Card
            key={route}
            label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            onPress={() => navigate(route)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          >
            <View>
              <IconTile icon={icon} size={40} />
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <Text variant="micro" align="center">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  wideTile: { flexBasis: '45%' },
  badge: { position: 'absolute', top: -6, right: -8 },
});
