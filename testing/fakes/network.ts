import type { NetworkAdapter } from '@/types/adapters/network';

interface FakeNetwork extends NetworkAdapter {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  let isOnline = isInitiallyOnline;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
