import type { PushAdapter, PushListeners, PushPermission } from '@/types/adapters/push';

export const FAKE_PUSH_TOKEN = 'ExponentPushToken[test]';

interface FakePush extends PushAdapter {
  /** The current subscriber's listeners, which a test calls to simulate the system. */
  listeners?: PushListeners;
}

export function createFakePush(initialPermission: PushPermission = 'undetermined'): FakePush {
  let permission = initialPermission;
  const push: FakePush = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    getToken: async () => FAKE_PUSH_TOKEN,
    openSettings: jest.fn(async () => undefined),
    dismissAll: jest.fn(async () => undefined),
    subscribe(listeners) {
      push.listeners = listeners;
      return () => delete push.listeners;
    },
  };
  return push;
}
