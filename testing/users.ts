import { FUELS } from '@/constants/fuels';
import type { Profile } from '@/types/session';

export function buildUser(overrides: Partial<Profile> = {}): Profile {
  const isDriver = overrides.role === 'driver';
  return {
    id: isDriver ? 'driver-1' : 'manager-1',
    name: isDriver ? 'Lee Tran' : 'Pat Morgan',
    email: isDriver ? 'lee@example.com' : 'pat@example.com',
    role: 'manager',
    hasPassword: true,
    needsCurrentPassword: true,
    fleet: {
      id: 'fleet-1',
      name: 'Harbor Freightways',
      timeZone: 'America/Chicago',
      allowedFuels: [...FUELS],
    },
    ...overrides,
  };
}
