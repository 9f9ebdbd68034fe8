import { useQuery } from '@tanstack/react-query';

import { fetchProfile } from '@/services/authApi';
import { updateProfile } from '@/stores/sessionStore';

/** Keeps the stored profile current, so that a changed role or fleet reaches the navigators. */
export function useProfileRefresh(): void {
  useQuery({
    queryKey: ['profile'],
    notifyOnChangeProps: [],
    queryFn: async ({ signal }) => {
      const profile = await fetchProfile(signal);
      updateProfile(profile);
      return profile;
    },
  });
}
