import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export function fetchInboxPage(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schema<'InboxPage'>> {
  return sendRequest('get', '/notifications', { query: { cursor }, signal });
}

export function fetchUnreadCount(signal: AbortSignal): Promise<Schema<'UnreadCount'>> {
  return sendRequest('get', '/notifications/unread-count', { signal });
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await sendRequest('post', '/notifications/{notification_id}/read', {
    path: { notification_id: notificationId },
  });
}

export async function markAllNotificationsRead(): Promise<void> {
  await sendRequest('post', '/notifications/read');
}

export function fetchPreferences(signal: AbortSignal): Promise<Schema<'EventPreferenceList'>> {
  return sendRequest('get', '/notification-preferences', { signal });
}

export function updatePreference(
  body: Schema<'PreferenceChange'>,
): Promise<Schema<'EventPreferenceList'>> {
  return sendRequest('patch', '/notification-preferences', { body });
}

export async function registerPushToken(token: string): Promise<void> {
  await sendRequest('put', '/me/push-token', { body: { token } });
}
