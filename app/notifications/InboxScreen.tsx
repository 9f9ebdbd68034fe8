import type { ReactNode } from 'react';

import { InboxRow } from '@/components/notifications/InboxRow';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { EmptyState, IconButton, PagedList, Screen } from '@/components/ui';
import {
  useInbox,
  useMarkAllRead,
  useOpenNotification,
  useUnreadCount,
} from '@/hooks/notifications/useInbox';
import { useIsManager } from '@/hooks/useCurrentUser';

export function InboxScreen(): ReactNode {
  const query = useInbox();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const isManager = useIsManager();
  return (
    <Screen
      title="Alerts"
      isScrollable={false}
      headerRight={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            variant="muted"
            label="Mark all as read"
            onPress={() => markAllRead.submit()}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={(item) => item.id}
        header={<PushPermissionBanner />}
        renderItem={(item, index) => (
          <InboxRow
            item={item}
            previousItem={query.data?.items[index - 1]}
            onPress={() => openNotification({ notificationId: item.id, path: item.path })}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No alerts yet"
            message={
              isManager
                ? 'Declines, card changes, low credit and invoices will show up here.'
                : 'Declines and changes to your card will show up here.'
            }
          />
        }
      />
    </Screen>
  );
}
