import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '@/types/adapters/keepAwake';

const TAG = 'directions';

/** Both calls reject on Android once the activity is gone, when there is no screen to keep on. */
export const keepAwake: KeepAwakeAdapter = {
  activate: () => activateKeepAwakeAsync(TAG).catch(() => undefined),
  deactivate: () => deactivateKeepAwake(TAG).catch(() => undefined),
};
