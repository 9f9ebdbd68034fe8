import path from 'node:path';

import {
  type APIRequest,
  type APIRequestContext,
  type Locator,
  test as baseTest,
  expect,
} from '@playwright/test';

import type { StackInfo } from '../../dev/stack/stack';
import { accounts, type Credentials, type TestFleet } from './accounts';
import { Gateway } from './gateway';
import { Network } from './network';
import { collectPageProblems } from './pageGuard';
import { captureVariants, shareColorSchemeQuery } from './screenshots';
import { openSignedIn, requestSession } from './session';

const CAPTURE_TIMEOUT_MS = 30_000;

type RequestOptions = Parameters<APIRequest['newContext']>[0];

interface Fixtures {
  stack: StackInfo;
  createRequestContext: (options: RequestOptions) => Promise<APIRequestContext>;
  /** Calls the dev API without a token, and throws on an error status. */
  devApi: APIRequestContext;
  createApiClient: (credentials: Credentials) => Promise<APIRequestContext>;
  /** Creates an empty fleet with one manager and one driver. */
  createFleet: () => Promise<TestFleet>;
  /** Opens the app signed in, at a deep link path when one is given. */
  signIn: (credentials: Credentials, linkPath?: string) => Promise<void>;
  gateway: Gateway;
  network: Network;
  apiProcess: Record<'stop' | 'start' | 'restart', () => Promise<void>>;
  /**
   * Saves the current state as `screenshots/<feature>/<name>.<variant>.png`, with `scrollTarget`
   * scrolled to the top in each variant.
   */
  capture: (name: string, scrollTarget?: Locator) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  stack: async ({}, provide) => {
    await provide(JSON.parse(process.env.E2E_STACK_INFO ?? ''));
  },

  baseURL: ({ stack }, provide) => provide(stack.previewUrl),

  context: async ({ context }, provide) => {
    const problems = await collectPageProblems(context);
    await provide(context);
    expect(problems, 'uncaught page errors and external requests').toEqual([]);
  },

  createRequestContext: async ({ playwright }, provide) => {
    const contexts: APIRequestContext[] = [];
    await provide(async (options) => {
      const context = await playwright.request.newContext(options);
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.dispose()));
  },

  devApi: async ({ stack, createRequestContext }, provide) => {
    await provide(await createRequestContext({ baseURL: stack.apiUrl, failOnStatusCode: true }));
  },

  createApiClient: ({ stack, devApi, createRequestContext }, provide) =>
    provide(async (credentials) => {
      const { token } = await requestSession(devApi, credentials);
      const extraHTTPHeaders = { Authorization: `Bearer ${token}` };
      return createRequestContext({ baseURL: stack.apiUrl, extraHTTPHeaders });
    }),

  createFleet: ({ devApi }, provide) =>
    provide(async () => {
      const data = { password: accounts.manager.password };
      return (await devApi.post('/dev/fleets', { data })).json();
    }),

  signIn: ({ page, devApi }, provide) =>
    provide(async (credentials, linkPath = '') => {
      await openSignedIn(page, await requestSession(devApi, credentials), linkPath);
    }),

  gateway: async ({ stack, createRequestContext }, provide) => {
    const options = { baseURL: stack.gatewayUrl, failOnStatusCode: true };
    await provide(new Gateway(await createRequestContext(options)));
  },

  network: ({ page, stack }, provide) => provide(new Network(page, stack.apiUrl)),

  apiProcess: async ({ stack, createRequestContext }, provide) => {
    const options = { baseURL: stack.controlUrl, failOnStatusCode: true, timeout: 0 };
    const control = await createRequestContext(options);
    const stop = async () => void (await control.post('/stop-api'));
    const start = async () => void (await control.post('/start-api'));
    await provide({ stop, start, restart: () => stop().then(start) });
    await start();
  },

  capture: async ({ page }, provide, testInfo) => {
    await shareColorSchemeQuery(page);
    await provide(async (name, scrollTarget) => {
      testInfo.setTimeout(testInfo.timeout + CAPTURE_TIMEOUT_MS);
      await captureVariants(page, path.basename(testInfo.file, '.screens.ts'), name, scrollTarget);
    });
  },
});
