import type { CardSummary } from '@/types/cards';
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

/** Reads every page, because a picker cannot load more as it scrolls. */
export async function listAssignableCards(signal: AbortSignal): Promise<CardSummary[]> {
  const cards: CardSummary[] = [];
  let cursor: string | undefined;
  do {
    const query = { unassigned: true, limit: MAX_PAGE_SIZE, cursor };
    const page: Schema<'CardPage'> = await sendRequest('get', '/cards', { query, signal });
    cards.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return cards;
}
