import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { LinksAdapter } from '@/types/adapters/links';

const URL_PREFIX = 'netgallon://';

export const links: LinksAdapter = {
  subscribe(listener) {
    function reportUrl(url: string | null): void {
      // Android can mount the app again in the same process, which would reopen this link.
      clearInitialURL();
      if (url?.startsWith(URL_PREFIX)) listener(url.slice(URL_PREFIX.length));
    }
    reportUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    return () => subscription.remove();
  },
};
