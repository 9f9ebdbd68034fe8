import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { type ChatSocket, openChatSocket } from '@/services/chatSocket';
import type { ChatUpdate, ConnectionState } from '@/types/chat';

const TYPING_DISPLAY_MS = 5000;
const TYPING_SEND_INTERVAL_MS = 3000;

interface ChatConnection extends Omit<ChatSocket, 'close'> {
  state: ConnectionState;
  isAgentTyping: boolean;
}

/** Holds a socket open while the phone is online. A new callback identity reconnects it. */
export function useChatConnection(
  onUpdate: (update: ChatUpdate) => void,
  onSync: (lastSequence: number) => void,
): ChatConnection {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const socketRef = useRef<ChatSocket>(null);
  const typingSentAtRef = useRef(0);
  const [socketState, setSocketState] = useState<ConnectionState>('connecting');
  const [isAgentTyping, setIsAgentTyping] = useState(false);

  useEffect(() => {
    if (!isOnline) return;
    let typingTimer: ReturnType<typeof setTimeout> | undefined;
    const refetchChat = (): void => void queryClient.invalidateQueries({ queryKey: ['chat'] });
    const socket = openChatSocket({
      onConnect() {
        setSocketState('connected');
        refetchChat();
      },
      onDisconnect: () => setSocketState('reconnecting'),
      // The API client handles the 401 or 403 of a revoked session or a changed role.
      onRefusal: refetchChat,
      onUpdate(update) {
        if (update.message.senderRole === 'agent') setIsAgentTyping(false);
        onUpdate(update);
      },
      onSync,
      onTyping() {
        setIsAgentTyping(true);
        clearTimeout(typingTimer);
        typingTimer = setTimeout(() => setIsAgentTyping(false), TYPING_DISPLAY_MS);
      },
    });
    socketRef.current = socket;
    return () => {
      clearTimeout(typingTimer);
      socket.close();
      setSocketState('reconnecting');
      setIsAgentTyping(false);
    };
  }, [isOnline, queryClient, onUpdate, onSync]);

  return {
    state: isOnline ? socketState : 'offline',
    isAgentTyping,
    async sendMessage(message) {
      typingSentAtRef.current = 0;
      return socketRef.current?.sendMessage(message) ?? {};
    },
    sendTyping() {
      if (Date.now() - typingSentAtRef.current < TYPING_SEND_INTERVAL_MS) return;
      typingSentAtRef.current = Date.now();
      socketRef.current?.sendTyping();
    },
  };
}
