import { useEffect } from 'react';

import { readSession, writeSession } from '@/services/sessionStorage';
import { restoreSession, useSessionStore } from '@/stores/sessionStore';
import type { SecureStorageAdapter } from '@/types/adapters/secureStorage';

/** Restores the session from `storage`, saves each later change, and returns whether it is ready. */
export function useStoredSession(storage: SecureStorageAdapter): boolean {
  useEffect(() => {
    void readSession(storage).then(restoreSession);
    // Writes are chained, so that a sign-out and the next sign-in reach storage in order.
    let lastWrite = Promise.resolve();
    return useSessionStore.subscribe(({ session }, previous) => {
      if (!previous.isRestored || session === previous.session) return;
      const write = (): Promise<void> => writeSession(storage, session);
      lastWrite = lastWrite.then(write, write);
    });
  }, [storage]);
  return useSessionStore((state) => state.isRestored);
}
