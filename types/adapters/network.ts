export interface NetworkAdapter {
  /** Reports the current connectivity, then each change. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
