import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/useAdapters';
import { registerPushToken } from '@/services/notificationsApi';
import type { PushPermission } from '@/types/adapters/push';

const PERMISSION_KEY = ['push', 'permission'];

interface PushPermissionState {
  permission: PushPermission | undefined;
  hasRegistrationFailed: boolean;
  /** Shows the system's dialog or, when that is no longer possible, its settings. */
  enablePush: () => Promise<void>;
  retryRegistration: () => void;
}

/** Tracks the system's permission and, while it is granted, keeps the token registered. */
export function usePushPermission(): PushPermissionState {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    // The user can change it in the system's settings, so it is reread on each return to the app.
    staleTime: 0,
  });
  const registration = useQuery({
    queryKey: ['push', 'registration'],
    queryFn: async () => {
      const token = await push.getToken();
      await registerPushToken(token);
      return token;
    },
    enabled: permission === 'granted',
  });

  async function enablePush(): Promise<void> {
    if (permission === 'blocked') return push.openSettings();
    queryClient.setQueryData(PERMISSION_KEY, await push.requestPermission());
  }

  return {
    permission,
    hasRegistrationFailed: registration.isError && registration.data === undefined,
    enablePush,
    retryRegistration: () => void registration.refetch(),
  };
}
