import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';

import { CurrentUserContext } from '@/hooks/useCurrentUser';
import { createPersistence, createQueryClient } from '@/services/queryClient';
import type { Profile } from '@/types/session';

interface AccountProviderProps extends PropsWithChildren {
  user: Profile | null;
}

/** Owns the query cache of one session. The caller remounts it when the session changes. */
export function AccountProvider({ user, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => user && createPersistence(user));
  useLayoutEffect(() => {
    persistence?.setWritable(true);
    return () => persistence?.setWritable(false);
  }, [persistence]);
  return (
    <CurrentUserContext value={user}>
      {persistence ? (
        <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
          {children}
        </PersistQueryClientProvider>
      ) : (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      )}
    </CurrentUserContext>
  );
}
