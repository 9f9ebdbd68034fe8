import { useEffect } from 'react';

import {
  readSession,
  readUnrevokedTokens,
  writeSession,
  writeUnrevokedTokens,
} from '@/services/sessionStorage';
import { restoreSession, useSessionStore } from '@/stores/sessionStore';
import type { SecureStorageAdapter } from '@/types/adapters/secureStorage';

/** Restores the session from `storage`, saves each later change, and returns whether it is ready. */
export function useStoredSession(storage: SecureStorageAdapter): boolean {
  useEffect(() => {
    void Promise.all([readSession(storage), readUnrevokedTokens(storage)]).then(
      ([session, unrevokedTokens]) => restoreSession(session, unrevokedTokens),
    );
    // Writes are chained, so that a sign-out and the next sign-in reach storage in order.
    let lastWrite = Promise.resolve();
    function queueWrite(write: () => Promise<void>): void {
      lastWrite = lastWrite.then(write, write);
    }
    return useSessionStore.subscribe(({ session, unrevokedTokens }, previous) => {
      if (!previous.isRestored) return;
      if (unrevokedTokens !== previous.unrevokedTokens) {
        queueWrite(() => writeUnrevokedTokens(storage, unrevokedTokens));
      }
      if (session !== previous.session) queueWrite(() => writeSession(storage, session));
    });
  }, [storage]);
  return useSessionStore((state) => state.isRestored);
}
