import type { LinksAdapter } from '@/types/adapters/links';

/** Treats the page's address as the link that launched the app. */
export const links: LinksAdapter = {
  subscribe(listener) {
    const { pathname, search } = window.location;
    listener(pathname + search);
    // A token is single use, so a reload must not submit it again.
    if (new URLSearchParams(search).has('token')) window.history.replaceState(null, '', '/');
    return () => undefined;
  },
};
