/** "blocked" can be changed only in the system's settings. */
export type PushPermission = 'granted' | 'undetermined' | 'blocked';

export interface PushTap {
  notificationId: string;
  path: string;
}

export interface PushListeners {
  onReceive: () => void;
  /** Also called for the tap that launched the app. */
  onTap: (tap: PushTap) => void;
}

export interface PushAdapter {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getToken: () => Promise<string>;
  openSettings: () => Promise<void>;
  /** Removes delivered notifications from the system's tray. */
  dismissAll: () => Promise<void>;
  subscribe: (listeners: PushListeners) => () => void;
}
