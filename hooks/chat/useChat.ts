import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import type {
  ChatHistory,
  ChatRow,
  ConnectionState,
  NewMessage,
  OutgoingMessage,
} from '@/types/chat';
import { buildChatRows } from '@/utils/chatRows';

import { useChatConnection } from './useChatConnection';
import { type EarlierMessages, useChatHistory } from './useChatHistory';
import { useMarkChatRead } from './useChatUnreadCount';
import { useMessageAnnouncement } from './useMessageAnnouncement';

export interface Chat {
  historyQuery: UseQueryResult<ChatHistory>;
  earlier: EarlierMessages;
  rows: ChatRow[];
  connectionState: ConnectionState;
  isAgentTyping: boolean;
  /** A message is sending or has failed, so leaving the screen could lose it. */
  hasUnsentMessage: boolean;
  sendMessage: (body: string) => void;
  /** Reuses the message's id, so the server stores it once even if the first attempt arrived. */
  resendMessage: (message: NewMessage) => void;
  discardMessage: (message: NewMessage) => void;
  sendTyping: () => void;
}

export function useChat(): Chat {
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const { query, earlier, applyUpdate, announceSequence } = useChatHistory();
  const connection = useChatConnection(applyUpdate, announceSequence);
  const [attempts, setAttempts] = useState<OutgoingMessage[]>([]);
  const lastSequence = query.data?.thread.lastSequence ?? 0;
  useMarkChatRead(lastSequence, isFocused && connection.state === 'connected');
  useMessageAnnouncement(query.data, user.id);

  const stored = query.data?.items ?? [];
  const storedIds = new Set(stored.map((message) => message.clientMessageId));
  const outgoing = attempts.filter((attempt) => !storedIds.has(attempt.clientMessageId));
  if (outgoing.length < attempts.length) setAttempts(outgoing);

  function updateAttempt(clientMessageId: string, changes: Partial<OutgoingMessage>): void {
    setAttempts((current) =>
      current.map((attempt) =>
        attempt.clientMessageId === clientMessageId ? { ...attempt, ...changes } : attempt,
      ),
    );
  }

  async function deliverMessage({ clientMessageId, body }: NewMessage): Promise<void> {
    const result = await connection.sendMessage({ clientMessageId, body });
    if ('message' in result) {
      updateAttempt(clientMessageId, { status: 'sent' });
      applyUpdate(result);
    } else {
      updateAttempt(clientMessageId, { status: 'failed', failureReason: result.error?.reason });
    }
  }

  return {
    historyQuery: query,
    earlier,
    rows: buildChatRows(stored, outgoing, user.id),
    connectionState: connection.state,
    isAgentTyping: connection.isAgentTyping,
    hasUnsentMessage: outgoing.some(({ status }) => status !== 'sent'),
    sendMessage(body) {
      const message = { clientMessageId: randomUUID(), body, at: new Date().toISOString() };
      setAttempts((current) => [...current, { ...message, status: 'sending' }]);
      void deliverMessage(message);
    },
    resendMessage(message) {
      updateAttempt(message.clientMessageId, { status: 'sending' });
      void deliverMessage(message);
    },
    discardMessage({ clientMessageId }) {
      setAttempts((current) =>
        current.filter((other) => other.clientMessageId !== clientMessageId),
      );
    },
    sendTyping: connection.sendTyping,
  };
}
