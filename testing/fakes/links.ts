import type { LinksAdapter } from '@/types/adapters/links';

export function createFakeLinks(initialPath?: string): LinksAdapter {
  return {
    subscribe(listener) {
      if (initialPath) listener(initialPath);
      return () => undefined;
    },
  };
}
