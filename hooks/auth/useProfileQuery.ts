import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchProfile } from '@/services/authApi';
import { updateProfile } from '@/stores/sessionStore';
import type { Profile } from '@/types/session';

/** Keeps the stored profile current, so that a changed role or fleet reaches the navigators. */
export function useProfileQuery(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: ['profile'],
    queryFn: async ({ signal }) => {
      const profile = await fetchProfile(signal);
      updateProfile(profile);
      return profile;
    },
  });
}
