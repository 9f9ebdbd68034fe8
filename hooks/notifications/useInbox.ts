import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchInboxPage,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/services/notificationsApi';
import { openPath } from '@/stores/linkStore';
import type { PushTap } from '@/types/adapters/push';
import type { Schema } from '@/types/schema';

const QUERY_KEY = ['notifications'];
const UNREAD_POLL_INTERVAL_MS = 60_000;

/** A tab stays mounted, so the list refetches on focus and polls to agree with the badge. */
export function useInbox(): PagedQuery<Schema<'InboxPage'>> {
  return usePagedQuery({
    queryKey: [...QUERY_KEY, 'inbox'],
    fetchPage: fetchInboxPage,
    staleTime: 0,
    subscribed: useIsFocused(),
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
}

/** Polls, because a phone with push turned off hears of nothing otherwise. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...QUERY_KEY, 'unread-count'],
    queryFn: ({ signal }) => fetchUnreadCount(signal),
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAllRead(): ApiMutation<void, void> {
  return useApiMutation({ send: markAllNotificationsRead, invalidates: [QUERY_KEY] });
}

/** Opens the notification's screen. A failure to mark it read only leaves it unread. */
export function useOpenNotification(): (target: PushTap) => void {
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: (notificationId: string) => markNotificationRead(notificationId),
    // The event has changed data that the opened screen may have cached.
    onSettled: () => queryClient.invalidateQueries(),
  });
  return useCallback(
    ({ notificationId, path }) => {
      markRead(notificationId);
      openPath(path);
    },
    [markRead],
  );
}
