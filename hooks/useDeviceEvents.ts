import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { openPath } from '@/stores/linkStore';
import type { Adapters } from '@/types/adapters';

/** Forwards connectivity and foreground changes to react-query, and links to the navigator. */
export function useDeviceEvents({ network, links }: Adapters): void {
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(() => links.subscribe(openPath), [links]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
