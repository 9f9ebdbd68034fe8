import type { Schema } from './schema';

export type ChatMessage = Schema<'ChatMessageItem'>;
export type ChatThread = Schema<'ChatThreadState'>;

/** Consecutive messages, newest first, that end at `thread.lastSequence`. */
export type ChatHistory = Schema<'ChatHistoryPage'>;

/** A socket event that delivers a message, or the acknowledgement of a sent one. */
export interface ChatUpdate {
  message: ChatMessage;
  thread: ChatThread;
}

export interface NewMessage {
  clientMessageId: string;
  body: string;
}

/** A message of this phone that the loaded history does not contain yet. */
export interface OutgoingMessage extends NewMessage {
  at: string;
  status: 'sending' | 'sent' | 'failed';
  failureReason?: string;
}

export type ConnectionState = 'connecting' | 'connected' | 'reconnecting' | 'offline';

export type ChatRow = { key: string } & (
  | { type: 'day'; text: string }
  | { type: 'statusChange'; text: string }
  | { type: 'incoming'; message: ChatMessage; hasSenderName: boolean }
  | { type: 'own'; message: OutgoingMessage }
);
