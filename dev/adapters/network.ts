import type { NetworkAdapter } from '@/types/adapters/network';

export const network: NetworkAdapter = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
