import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { config } from '@/config';
import type { Profile } from '@/types/session';

import { buildAccountKey } from './accountStorage';
import { ApiError } from './apiError';

const STORAGE_NAME = 'queries';
const STALE_TIME_MS = 15_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Query options that keep the newest result in `slot` for use after an offline cold start. */
export function persistAs(slot: string): { meta: { slot: string }; gcTime: number } {
  return { meta: { slot }, gcTime: Infinity };
}

function isPersisted(query: Query): boolean {
  return query.meta?.slot !== undefined && query.state.data !== undefined;
}

/** The newest query with data in `slot`, for a caller that does not know its query key. */
export function findPersistedQuery(queryClient: QueryClient, slot: string): Query | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isPersisted(query) && query.meta?.slot === slot })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)[0];
}

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    // A 403 can mean that the user's role changed, which the profile then reports.
    onError: (error, { queryKey }) => {
      if (error instanceof ApiError && error.status === 403 && queryKey[0] !== 'profile') {
        void queryClient.invalidateQueries({ queryKey: ['profile'] });
      }
    },
    onSuccess: (_, { meta, queryHash }) => {
      if (meta?.slot === undefined) return;
      queryClient.removeQueries({
        type: 'inactive',
        predicate: (other) => other.meta?.slot === meta.slot && other.queryHash !== queryHash,
      });
    },
  });
  const queryClient: QueryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // The user decides on a retry: automatic ones would multiply the 15 s timeout.
      queries: { retry: false, staleTime: STALE_TIME_MS },
      // The default mode pauses an offline mutation and sends it on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

interface Persistence {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Writes are throttled, so one can be pending at sign-out and must not restore the cache. */
  setWritable: (isWritable: boolean) => void;
}

export function createPersistence(user: Profile): Persistence {
  let isWritable = false;
  const persister = createAsyncStoragePersister({
    key: buildAccountKey(user.id, STORAGE_NAME),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        if (isWritable) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    options: {
      persister,
      maxAge: MAX_CACHE_AGE_MS,
      // A cache that was written by another app version, role or fleet is discarded.
      buster: [config.appVersion, user.role, user.fleet?.id].join(),
      dehydrateOptions: { shouldDehydrateQuery: isPersisted, shouldDehydrateMutation: () => false },
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    },
    setWritable(value) {
      isWritable = value;
    },
  };
}

export async function erasePersistedQueries(userId: string): Promise<void> {
  await AsyncStorage.removeItem(buildAccountKey(userId, STORAGE_NAME));
}
