import type { KeepAwakeAdapter } from '@/types/adapters/keepAwake';

let wakeLock: Promise<WakeLockSentinel | null> | undefined;

export const keepAwake: KeepAwakeAdapter = {
  async activate() {
    // Headless browsers and hidden tabs refuse the lock.
    wakeLock = navigator.wakeLock.request('screen').catch(() => null);
  },
  async deactivate() {
    await (await wakeLock)?.release();
  },
};
