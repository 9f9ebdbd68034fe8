import { randomUUID } from 'expo-crypto';

import type { PushAdapter, PushPermission, PushTap } from '@/types/adapters/push';

const PERMISSION_KEY = 'preview.pushPermission';
const TOKEN_KEY = 'preview.pushToken';
const TAP_EVENT = 'preview:push-tap';

async function getPermission(): Promise<PushPermission> {
  return (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'undetermined';
}

async function grantPermission(): Promise<PushPermission> {
  localStorage.setItem(PERMISSION_KEY, 'granted');
  return getPermission();
}

/** Pushes appear on the fake gateway's page. A window event named TAP_EVENT simulates a tap. */
export const push: PushAdapter = {
  getPermission,
  requestPermission: grantPermission,
  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${randomUUID()}]`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  async openSettings() {
    await grantPermission();
  },
  async dismissAll() {},
  subscribe({ onTap }) {
    const handleEvent = (event: Event): void => onTap((event as CustomEvent<PushTap>).detail);
    window.addEventListener(TAP_EVENT, handleEvent);
    return () => window.removeEventListener(TAP_EVENT, handleEvent);
  },
};
