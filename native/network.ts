import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkAdapter } from '@/types/adapters/network';

export const network: NetworkAdapter = {
  subscribe(listener) {
    let eventCount = 0;
    // An unknown state counts as online, so that a request is attempted instead of blocked.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);

    function readState(): void {
      const initialEventCount = eventCount;
      const reportUnlessStale = (state: NetworkState): void => {
        if (eventCount === initialEventCount) reportState(state);
      };
      getNetworkStateAsync().then(reportUnlessStale, () => reportUnlessStale({}));
    }

    const subscriptions = [
      addNetworkStateListener((state) => {
        eventCount += 1;
        reportState(state);
      }),
      // Android reports no network to a restricted background app, and no event when that ends.
      AppState.addEventListener('change', (status) => status === 'active' && readState()),
    ];
    readState();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
