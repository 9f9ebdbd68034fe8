import { io } from 'socket.io-client';

import { config } from '@/config';
import type { ChatUpdate, NewMessage } from '@/types/chat';

import { getAccessToken } from './apiClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;
const UPDATE_EVENTS = ['message', 'agent_joined', 'agent_left', 'closed'];

/** `error` is the server's refusal. It is absent when no acknowledgement arrived. */
type SendResult = ChatUpdate | { error?: { code: string; reason: string } };

interface ChatListeners {
  onConnect: () => void;
  onDisconnect: () => void;
  /** The server refused or closed the socket, which it does when the session has lost access. */
  onRefusal: () => void;
  onUpdate: (update: ChatUpdate) => void;
  onSync: (lastSequence: number) => void;
  onTyping: () => void;
}

export interface ChatSocket {
  sendMessage: (message: NewMessage) => Promise<SendResult>;
  sendTyping: () => void;
  close: () => void;
}

/** Connects, and reconnects with exponential backoff until it is closed. */
export function openChatSocket(listeners: ChatListeners): ChatSocket {
  const socket = io(config.apiUrl, {
    path: '/chat',
    transports: ['websocket'],
    auth: { token: getAccessToken() },
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleDisconnect(): void {
    listeners.onDisconnect();
    if (socket.active) return;
    // Socket.IO stops after a refusal, but its cause can be temporary, such as a database outage.
    listeners.onRefusal();
    reconnectTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
  }

  socket.on('connect', listeners.onConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleDisconnect);
  socket.on('typing', listeners.onTyping);
  socket.on('sync', ({ lastSequence }: { lastSequence: number }) => listeners.onSync(lastSequence));
  for (const event of UPDATE_EVENTS) socket.on(event, listeners.onUpdate);

  return {
    // Socket.IO would buffer an event while disconnected, and send it later.
    async sendMessage(message) {
      if (!socket.connected) return {};
      return socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('message', message)
        .catch(() => ({}));
    },
    sendTyping() {
      if (socket.connected) socket.emit('typing');
    },
    close() {
      clearTimeout(reconnectTimer);
      socket.off().disconnect();
    },
  };
}
