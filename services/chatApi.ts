import type { ChatHistory } from '@/types/chat';
import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export function fetchChatHistory(
  query: { cursor?: string },
  signal?: AbortSignal,
): Promise<ChatHistory> {
  return sendRequest('get', '/chat/history', { query, signal });
}

export function fetchChatUnreadCount(signal: AbortSignal): Promise<Schema<'ChatUnreadCount'>> {
  return sendRequest('get', '/chat/unread-count', { signal });
}

export function markChatRead(sequence: number): Promise<Schema<'ChatUnreadCount'>> {
  return sendRequest('post', '/chat/read', { body: { sequence } });
}
