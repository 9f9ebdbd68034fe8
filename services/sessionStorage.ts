import * as v from 'valibot';

import { FUELS } from '@/constants/fuels';
import { ROLES } from '@/constants/roles';
import type { SecureStorageAdapter } from '@/types/adapters/secureStorage';
import type { Session } from '@/types/session';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';

const storedSessionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    token: v.string(),
    user: v.object({
      id: v.string(),
      name: v.string(),
      email: v.string(),
      role: v.picklist(ROLES),
      hasPassword: v.boolean(),
      needsCurrentPassword: v.boolean(),
      fleet: v.nullable(
        v.object({
          id: v.string(),
          name: v.string(),
          timeZone: v.string(),
          allowedFuels: v.array(v.picklist(FUELS)),
        }),
      ),
    }),
  }),
);

const storedTokensSchema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));

/** Returns null when the item is absent, unreadable or corrupt. */
async function readItem<Value>(
  storage: SecureStorageAdapter,
  key: string,
  schema: v.GenericSchema<string, Value>,
): Promise<Value | null> {
  const result = v.safeParse(schema, await storage.getItem(key).catch(() => null));
  return result.success ? result.output : null;
}

function writeItem(
  storage: SecureStorageAdapter,
  key: string,
  value: object | null,
): Promise<void> {
  return value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key);
}

export function readSession(storage: SecureStorageAdapter): Promise<Session | null> {
  return readItem(storage, SESSION_KEY, storedSessionSchema);
}

/** The profile is stored with the token, so that an offline cold start opens signed in. */
export function writeSession(
  storage: SecureStorageAdapter,
  session: Session | null,
): Promise<void> {
  return writeItem(storage, SESSION_KEY, session);
}

export async function readUnrevokedTokens(storage: SecureStorageAdapter): Promise<string[]> {
  return (await readItem(storage, UNREVOKED_TOKENS_KEY, storedTokensSchema)) ?? [];
}

export function writeUnrevokedTokens(
  storage: SecureStorageAdapter,
  tokens: string[],
): Promise<void> {
  return writeItem(storage, UNREVOKED_TOKENS_KEY, tokens.length > 0 ? tokens : null);
}
