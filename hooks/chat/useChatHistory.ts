import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { fetchChatHistory } from '@/services/chatApi';
import type { ChatHistory, ChatUpdate } from '@/types/chat';
import { appendEarlierPage, mergeHistory } from '@/utils/chatHistory';

const QUERY_KEY = ['chat', 'history'];

export interface EarlierMessages {
  load: () => void;
  isLoading: boolean;
  error: Error | null;
}

interface ChatHistoryState {
  query: UseQueryResult<ChatHistory>;
  earlier: EarlierMessages;
  applyUpdate: (update: ChatUpdate) => void;
  /** Records that the server has a message with `sequence`, which is then fetched if missing. */
  announceSequence: (sequence: number) => void;
}

/** The loaded messages. They stay consecutive however socket events and responses interleave. */
export function useChatHistory(): ChatHistoryState {
  const queryClient = useQueryClient();
  const [announcedSequence, setAnnouncedSequence] = useState(0);
  const query = useQuery({
    queryKey: QUERY_KEY,
    staleTime: 0,
    queryFn: async ({ signal }) => {
      const newestPage = await fetchChatHistory({}, signal);
      return mergeHistory(queryClient.getQueryData(QUERY_KEY), newestPage);
    },
  });
  const earlierPage = useMutation({
    mutationFn: (cursor: string) => fetchChatHistory({ cursor }),
    onSuccess: (page) =>
      queryClient.setQueryData<ChatHistory>(
        QUERY_KEY,
        (history) => history && appendEarlierPage(history, page),
      ),
  });

  const { data, isFetching, isError, refetch } = query;
  const isBehind = data !== undefined && data.thread.lastSequence < announcedSequence;
  useEffect(() => {
    if (isBehind && !isFetching && !isError) void refetch();
  }, [isBehind, isFetching, isError, refetch]);

  const announceSequence = useCallback(
    (sequence: number) => setAnnouncedSequence((current) => Math.max(current, sequence)),
    [],
  );
  const applyUpdate = useCallback(
    ({ message, thread }: ChatUpdate) => {
      const history = queryClient.getQueryData<ChatHistory>(QUERY_KEY);
      if (history?.thread.lastSequence === message.sequence - 1) {
        queryClient.setQueryData(QUERY_KEY, {
          ...history,
          items: [message, ...history.items],
          thread: { ...thread, lastSequence: message.sequence },
        });
      } else {
        announceSequence(message.sequence);
      }
    },
    [queryClient, announceSequence],
  );

  function loadEarlier(): void {
    if (data?.nextCursor && !earlierPage.isPending) earlierPage.mutate(data.nextCursor);
  }

  return {
    query,
    earlier: { load: loadEarlier, isLoading: earlierPage.isPending, error: earlierPage.error },
    applyUpdate,
    announceSequence,
  };
}
