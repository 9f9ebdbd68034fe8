import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CountBadge, type IconName, IconTile, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useChatUnreadCount } from '@/hooks/chat/useChatUnreadCount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { RouteName } from '@/types/navigation';

const SHORTCUTS = [
  { route: 'Cards', label: 'Cards', icon: 'card', tone: 'accent' },
  { route: 'Transactions', label: 'Transactions', icon: 'receipt', tone: 'accent' },
  { route: 'Users', label: 'Users', icon: 'people', tone: 'accent' },
  { route: 'Invoices', label: 'Invoices', icon: 'document-text', tone: 'success' },
  { route: 'PaymentMethods', label: 'Payment methods', icon: 'wallet', tone: 'success' },
  { route: 'Savings', label: 'Savings', icon: 'trending-down', tone: 'success' },
  { route: 'Review', label: 'Review', icon: 'flag', tone: 'warning' },
  { route: 'LimitOverrides', label: 'Limit requests', icon: 'hand-left', tone: 'warning' },
  { route: 'NotificationSettings', label: 'Notifications', icon: 'notifications', tone: 'warning' },
  { route: 'Finder', label: 'Find fuel', icon: 'map', tone: 'neutral' },
  { route: 'AccountSettings', label: 'Account settings', icon: 'settings', tone: 'neutral' },
  { route: 'Chat', label: 'Support', icon: 'chatbubbles', tone: 'neutral' },
] as const satisfies { route: RouteName; label: string; icon: IconName; tone: Tone }[];

export function ShortcutGrid(): ReactNode {
  const { navigate } = useAppNavigation();
  const chatUnreadCount = useChatUnreadCount();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ route, label, icon, tone }) => {
        const unreadCount = route === 'Chat' ? chatUnreadCount : 0;
        return (
          <Card
            key={route}
            label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            onPress={() => navigate(route)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          >
            <View>
              <IconTile icon={icon} tone={tone} size={40} />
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
