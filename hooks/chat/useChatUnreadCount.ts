import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsManager } from '@/hooks/useCurrentUser';
import { useIsForeground } from '@/hooks/useIsForeground';
import { fetchChatUnreadCount, markChatRead } from '@/services/chatApi';

const QUERY_KEY = ['chat', 'unread-count'];
const POLL_INTERVAL_MS = 20_000;

/** Polls, because the socket is open only on the chat screen. A driver's count is 0. */
export function useChatUnreadCount(): number {
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => fetchChatUnreadCount(signal),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsManager(),
  });
  return data?.count ?? 0;
}

/** Marks the messages up to `sequence` read once the app is in the foreground and `isEnabled`. */
export function useMarkChatRead(sequence: number, isEnabled: boolean): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { mutate } = useMutation({
    mutationFn: (readSequence: number) => markChatRead(readSequence),
    async onSuccess(unreadCount) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, unreadCount);
    },
  });
  useEffect(() => {
    if (sequence > 0 && isEnabled && isForeground) mutate(sequence);
  }, [sequence, isEnabled, isForeground, mutate]);
}
