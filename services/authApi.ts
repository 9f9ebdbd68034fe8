import type { Schema } from '@/types/schema';
import type { Profile, Session } from '@/types/session';

import { sendRequest } from './apiClient';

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

export async function revokeSession(): Promise<void> {
  await sendRequest('post', '/auth/logout');
}

export function fetchProfile(signal: AbortSignal): Promise<Profile> {
  return sendRequest('get', '/me', { signal });
}

export function setPassword(body: Schema<'PasswordChange'>): Promise<Profile> {
  return sendRequest('put', '/me/password', { body });
}
