import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';

import { useOpenNotification } from './useInbox';
import { usePushPermission } from './usePushPermission';

/** The queries whose data a notified event can have changed. */
const NOTIFIED_QUERY_KEYS = [
  ['notifications'],
  ['my-card'],
  ['cards'],
  ['limit-overrides'],
  ['invoices'],
  ['chat', 'unread-count'],
];

/** Registers the phone and handles pushes for as long as a member is signed in. */
export function usePushNotifications(): void {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  usePushPermission();

  useEffect(
    () =>
      push.subscribe({
        onReceive: () =>
          NOTIFIED_QUERY_KEYS.forEach(
            (queryKey) => void queryClient.invalidateQueries({ queryKey }),
          ),
        onTap: openNotification,
      }),
    [push, queryClient, openNotification],
  );

  // The next user of the phone must not find this user's notifications in the tray.
  useEffect(() => () => void push.dismissAll(), [push]);
}
