import { createContext, useContext } from 'react';

import type { Profile } from '@/types/session';

/** Provided above the navigators, so that screens keep their user until sign-out unmounts them. */
export const CurrentUserContext = createContext<Profile | null>(null);

export function useOptionalUser(): Profile | null {
  return useContext(CurrentUserContext);
}

export function useCurrentUser(): Profile {
  const user = useOptionalUser();
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function useIsManager(): boolean {
  return useCurrentUser().role === 'manager';
}

/** The IANA zone that defines the fleet's days, months and due dates. */
export function useFleetTimeZone(): string {
  const { id, fleet } = useCurrentUser();
  if (!fleet) throw new Error(`useFleetTimeZone was called for userId=${id}, who has no fleet`);
  return fleet.timeZone;
}
