export interface LinksAdapter {
  /** Reports the path of the link that launched the app, then of each later one. */
  subscribe: (listener: (path: string) => void) => () => void;
}
