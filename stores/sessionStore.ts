import { create } from 'zustand';

import { eraseAccountStorage } from '@/services/accountStorage';
import { setCredentials } from '@/services/apiClient';
import { ApiError } from '@/services/apiError';
import { revokeSession } from '@/services/authApi';
import type { Profile, Session } from '@/types/session';

import { dismissToast } from './toastStore';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The last session was ended by the server, not by the user. */
  hasExpired: boolean;
  /** The tokens of signed-out sessions that the server has not revoked yet, oldest first. */
  unrevokedTokens: string[];
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  hasExpired: false,
  unrevokedTokens: [],
}));

/** Changes whenever cached data may no longer be shown: another sign-in, role or fleet. */
export function selectAccessKey({ session }: SessionState): string {
  return session ? [session.token, session.user.role, session.user.fleet?.id].join() : '';
}

function activateSession(session: Session | null): void {
  setCredentials(session && { token: session.token, onRejected: expireSession });
  useSessionStore.setState({ isRestored: true, session, hasExpired: false });
}

export function restoreSession(session: Session | null, unrevokedTokens: string[]): void {
  useSessionStore.setState({ unrevokedTokens });
  activateSession(session);
}

export function startSession(session: Session): void {
  signOut();
  activateSession(session);
}

export function updateProfile(user: Profile): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

/** Takes effect on the phone at once. `useTokenRevocation` informs the server when it can. */
export function signOut(): void {
  const { session, unrevokedTokens } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ unrevokedTokens: [...unrevokedTokens, session.token] });
  endSession({ hasExpired: false });
}

/** `token` stays in `unrevokedTokens` unless the server revokes it or already rejects it. */
export async function revokeToken(token: string): Promise<void> {
  try {
    await revokeSession(token);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) return;
  }
  useSessionStore.setState(({ unrevokedTokens }) => ({
    unrevokedTokens: unrevokedTokens.filter((other) => other !== token),
  }));
}

function expireSession(): void {
  endSession({ hasExpired: true });
}

function endSession({ hasExpired }: Pick<SessionState, 'hasExpired'>): void {
  setCredentials(null);
  dismissToast();
  useSessionStore.setState({ session: null, hasExpired });
  void eraseAccountStorage();
}
