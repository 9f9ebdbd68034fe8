import type { Schema } from '@/types/schema';
import type { Profile, Session } from '@/types/session';

import { httpClient, sendAuthorized, sendRequest } from './apiClient';

export function signInWithPassword(body: Schema<'PasswordSignIn'>): Promise<Session> {
  return sendRequest('post', '/auth/login', { body });
}

export async function requestMagicLink(email: string): Promise<void> {
  await sendRequest('post', '/auth/magic', { body: { email } });
}

export function verifyMagicLink(token: string): Promise<Session> {
  return sendRequest('post', '/auth/magic/verify', { body: { token } });
}

export function acceptInvite(token: string): Promise<Session> {
  return sendRequest('post', '/auth/invite/accept', { body: { token } });
}

/** Takes its own `token`, because the session has already ended on the phone. */
export async function revokeSession(token: string): Promise<void> {
  await sendAuthorized((headers) => httpClient.post('/auth/logout', undefined, { headers }), token);
}

export function fetchProfile(signal: AbortSignal): Promise<Profile> {
  return sendRequest('get', '/me', { signal });
}

export function setPassword(body: Schema<'PasswordChange'>): Promise<Profile> {
  return sendRequest('put', '/me/password', { body });
}
