import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { readUnrevokedTokens } from '@/services/sessionStorage';
import { signOut, startSession, useSessionStore } from '@/stores/sessionStore';
import {
  buildUser,
  getRequests,
  renderWithProviders,
  stubApi,
  stubFailure,
  stubRefusal,
} from '@/testing';

jest.useFakeTimers();

const LOGOUT_PATH = '/auth/logout';

const getSentTokens = () =>
  getRequests('post', LOGOUT_PATH).map(({ headers }) => headers.Authorization);

async function renderSignedOut({ isOnline = true } = {}) {
  const rendered = await renderWithProviders(<Text>Subject</Text>, { isOnline });
  await act(async () => signOut());
  const readStoredTokens = () => readUnrevokedTokens(rendered.adapters.secureStorage);
  return { ...rendered, readStoredTokens };
}

beforeEach(() => stubApi('post', LOGOUT_PATH, undefined));

it('keeps the token in secure storage after an offline sign-out', async () => {
  const { readStoredTokens } = await renderSignedOut({ isOnline: false });
  expect(await readStoredTokens()).toEqual(['test-token']);
});

it('revokes the token when the network returns', async () => {
  const { setOnline } = await renderSignedOut({ isOnline: false });
  await setOnline(true);
  await waitFor(() => expect(getSentTokens()).toEqual(['Bearer test-token']));
});

it('erases the token once it is revoked', async () => {
  const { setOnline, readStoredTokens } = await renderSignedOut({ isOnline: false });
  await setOnline(true);
  await waitFor(async () => expect(await readStoredTokens()).toEqual([]));
});

describe('after a failed request', () => {
  beforeEach(() => stubFailure('post', LOGOUT_PATH, 'timeout'));

  it('tries again at the next launch', async () => {
    const { restart } = await renderSignedOut();
    await restart();
    await waitFor(() => expect(getSentTokens()).toEqual(Array(2).fill('Bearer test-token')));
  });

  it('tries again when the app returns to the foreground', async () => {
    await renderSignedOut();
    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));
    await waitFor(() => expect(getSentTokens()).toHaveLength(2));
  });
});

it('revokes each of several signed-out sessions', async () => {
  const { setOnline } = await renderSignedOut({ isOnline: false });
  await act(async () => startSession({ token: 'next-token', user: buildUser() }));
  await act(async () => signOut());
  await setOnline(true);
  await waitFor(() => expect(getSentTokens()).toEqual(['Bearer test-token', 'Bearer next-token']));
});

it("erases a rejected token without ending the next user's session", async () => {
  stubRefusal('post', LOGOUT_PATH, { status: 401, reason: 'Your session has ended.' });
  const { setOnline, readStoredTokens } = await renderSignedOut({ isOnline: false });
  await act(async () => startSession({ token: 'next-token', user: buildUser({ role: 'driver' }) }));
  await setOnline(true);
  await waitFor(async () => expect(await readStoredTokens()).toEqual([]));
  expect(useSessionStore.getState().session?.token).toBe('next-token');
});
