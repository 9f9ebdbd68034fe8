import { create } from 'zustand';

import { eraseAccountStorage } from '@/services/accountStorage';
import { setCredentials } from '@/services/apiClient';
import { revokeSession } from '@/services/authApi';
import type { Profile, Session } from '@/types/session';

import { dismissToast } from './toastStore';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The last session was ended by the server, not by the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  hasExpired: false,
}));

/** Changes whenever cached data may no longer be shown: another sign-in, role or fleet. */
export function selectAccessKey({ session }: SessionState): string {
  return session ? [session.token, session.user.role, session.user.fleet?.id].join() : '';
}

export function restoreSession(session: Session | null): void {
  setCredentials(session && { token: session.token, onRejected: expireSession });
  useSessionStore.setState({ isRestored: true, session, hasExpired: false });
}

export function startSession(session: Session): void {
  if (useSessionStore.getState().session) signOut();
  restoreSession(session);
}

export function updateProfile(user: Profile): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

/** Takes effect on the phone at once, whether or not the server is reachable. */
export function signOut(): void {
  revokeSession().catch(() => undefined);
  endSession({ hasExpired: false });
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
