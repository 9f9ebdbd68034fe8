import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

import type { ChatHistory, ChatMessage, ChatThread, NewMessage } from '@/types/chat';

export function buildChatMessage(
  sequence: number,
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    sequence,
    kind: 'message',
    senderRole: 'agent',
    senderId: 'agent-1',
    senderName: 'Casey Brooks',
    clientMessageId: null,
    body: `Message ${sequence}`,
    at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildThread(lastSequence: number, overrides: Partial<ChatThread> = {}): ChatThread {
  return { status: 'active', agentName: 'Casey Brooks', lastSequence, ...overrides };
}

/** The page of the messages from `firstSequence` to `lastSequence`. */
export function buildHistory(firstSequence: number, lastSequence: number): ChatHistory {
  const length = lastSequence - firstSequence + 1;
  return {
    items: Array.from({ length }, (_, index) => buildChatMessage(lastSequence - index)),
    nextCursor: firstSequence > 1 ? `before-${firstSequence}` : null,
    thread: buildThread(lastSequence),
  };
}

interface SentMessage {
  payload: NewMessage;
  resolve: (acknowledgement: unknown) => void;
  reject: (error: Error) => void;
}

/** The part of a socket.io-client socket that the app uses, driven by the test as the server. */
export class FakeSocket {
  connected = false;
  active = true;
  readonly sentMessages: SentMessage[] = [];
  readonly emit = jest.fn();
  readonly connect = jest.fn();
  private readonly emitter = new EventEmitter();

  on(event: string, listener: (payload: unknown) => void): void {
    this.emitter.on(event, listener);
  }

  off(): this {
    this.emitter.removeAllListeners();
    return this;
  }

  timeout(): this {
    return this;
  }

  emitWithAck(_event: string, payload: NewMessage): Promise<unknown> {
    return new Promise((resolve, reject) => this.sentMessages.push({ payload, resolve, reject }));
  }

  disconnect(): void {
    this.connected = this.active = false;
    for (const { reject } of this.sentMessages) reject(new Error('socket has been disconnected'));
  }

  deliverEvent(event: string, payload?: unknown): Promise<void> {
    return act(async () => void this.emitter.emit(event, payload));
  }

  acceptConnection(): Promise<void> {
    this.connected = this.active = true;
    return this.deliverEvent('connect');
  }

  dropConnection({ isClosedByServer = false } = {}): Promise<void> {
    this.disconnect();
    this.active = !isClosedByServer;
    return this.deliverEvent('disconnect');
  }
}
