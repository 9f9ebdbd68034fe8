import type { APIRequestContext, Page } from '@playwright/test';

import type { Session } from '../../types/session';
import type { Credentials } from './accounts';

// services/sessionStorage.ts stores the session under this key; the preview uses localStorage.
const SESSION_KEY = 'session';
const BLANK_PAGE_PATH = '/blank-page';

export async function requestSession(
  api: APIRequestContext,
  { email, password }: Credentials,
): Promise<Session> {
  return (await api.post('/auth/login', { data: { email, password } })).json();
}

/** Stores `session` from a blank page of the preview's origin, so the app loads only once. */
export async function openSignedIn(page: Page, session: Session, linkPath: string): Promise<void> {
  await page.route(
    BLANK_PAGE_PATH,
    (route) => route.fulfill({ contentType: 'text/html', body: '' }),
    {
      times: 1,
    },
  );
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: SESSION_KEY,
    value: JSON.stringify(session),
  });
  await page.goto(`/${linkPath}`);
}
