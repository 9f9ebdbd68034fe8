import * as v from 'valibot';

import { FUELS } from '@/constants/fuels';
import { ROLES } from '@/constants/roles';
import type { SecureStorageAdapter } from '@/types/adapters/secureStorage';
import type { Session } from '@/types/session';

const SESSION_KEY = 'session';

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

/** Returns null when the stored session is absent, unreadable or corrupt. */
export async function readSession(storage: SecureStorageAdapter): Promise<Session | null> {
  const text = await storage.getItem(SESSION_KEY).catch(() => null);
  const result = v.safeParse(storedSessionSchema, text);
  return result.success ? result.output : null;
}

/** The profile is stored with the token, so that an offline cold start opens signed in. */
export function writeSession(
  storage: SecureStorageAdapter,
  session: Session | null,
): Promise<void> {
  return session
    ? storage.setItem(SESSION_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_KEY);
}
