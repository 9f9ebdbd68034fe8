import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/useInbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function InboxBell(): ReactNode {
  const unreadCount = useUnreadCount();
  const { navigate } = useAppNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      variant="surface"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => navigate('Inbox')}
    />
  );
}
