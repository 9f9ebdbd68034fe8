import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { CurrentUserContext } from '@/hooks/useCurrentUser';
import { buildPersistOptions, createQueryClient } from '@/services/queryClient';
import type { Profile } from '@/types/session';

interface AccountProviderProps extends PropsWithChildren {
  user: Profile | null;
  /** Whether the session that this provider was mounted for is still the current one. */
  isCurrent: () => boolean;
}

/** Owns the query cache of one session. The caller remounts it when the session changes. */
export function AccountProvider({ user, isCurrent, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => user && buildPersistOptions(user, isCurrent));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <CurrentUserContext value={user}>
      {persistOptions ? (
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      ) : (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      )}
    </CurrentUserContext>
  );
}
