import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkAdapter } from '@/types/adapters/network';

export const network: NetworkAdapter = {
  subscribe(listener) {
    let hasChanged = false;
    // An unknown state counts as online, so that a request is attempted instead of blocked.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener((state) => {
      hasChanged = true;
      reportState(state);
    });
    getNetworkStateAsync().then(
      (state) => hasChanged || reportState(state),
      () => hasChanged || reportState({}),
    );
    return () => subscription.remove();
  },
};
