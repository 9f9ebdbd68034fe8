import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export type FleetUser = Schema<'FleetUser'>;
export type UserInput = Schema<'UserInput'>;

const MAX_PAGE_SIZE = 200;

export function listUsers(
  query: { search: string; cursor: string | undefined },
  signal: AbortSignal,
): Promise<Schema<'FleetUserPage'>> {
  return sendRequest('get', '/users', { query, signal });
}

export function fetchUser(userId: string, signal: AbortSignal): Promise<FleetUser> {
  return sendRequest('get', '/users/{user_id}', { path: { user_id: userId }, signal });
}

export function addUser(body: UserInput): Promise<FleetUser> {
  return sendRequest('post', '/users', { body });
}

export function updateUser(userId: string, body: UserInput): Promise<FleetUser> {
  return sendRequest('put', '/users/{user_id}', { path: { user_id: userId }, body });
}

export async function resendInvite(userId: string): Promise<void> {
  await sendRequest('post', '/users/{user_id}/invite', { path: { user_id: userId } });
}

export function listAssignableCards(signal: AbortSignal): Promise<Schema<'CardPage'>> {
  return sendRequest('get', '/cards', {
    query: { unassigned: true, limit: MAX_PAGE_SIZE },
    signal,
  });
}
