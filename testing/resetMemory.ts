import { onlineManager } from '@tanstack/react-query';

import { setCredentials } from '@/services/apiClient';
import { useLinkStore } from '@/stores/linkStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useToastStore } from '@/stores/toastStore';

/** Resets what an app restart loses. Secure storage and AsyncStorage are left as they are. */
export function resetMemory(): void {
  setCredentials(null);
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  useLinkStore.setState(useLinkStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
}
