import { screen } from '@testing-library/react-native';

import {
  buildUser,
  fillField,
  getRequests,
  pressButton,
  renderApp,
  stubApi,
  stubFailure,
  stubPending,
  stubRefusal,
} from '@/testing';

jest.useFakeTimers();

const EXPIRED = { status: 410, code: 'link_expired', reason: 'Ask for a new link.' };
const NEW_DRIVER = buildUser({ role: 'driver', hasPassword: false, needsCurrentPassword: false });

describe('magic link', () => {
  it('signs in on a cold start, submitting the token once', async () => {
    stubApi('post', '/auth/magic/verify', { token: 'new-token', user: buildUser() });
    await renderApp({ role: null, path: 'sign-in-link?token=abc' });
    await screen.findByRole('tab', { name: 'Account' });
    const requests = getRequests('post', '/auth/magic/verify');
    expect(requests.map(({ body }) => body)).toEqual([{ token: 'abc' }]);
  });

  it('shows progress while the token is verified', async () => {
    stubPending('post', '/auth/magic/verify');
    await renderApp({ role: null, path: 'sign-in-link?token=abc' });
    expect(await screen.findByRole('button', { name: 'Continue', busy: true })).toBeVisible();
  });

  it('cannot be left while the token is verified', async () => {
    stubPending('post', '/auth/magic/verify');
    await renderApp({ role: null, path: 'sign-in-link?token=abc' });
    await screen.findByRole('button', { name: 'Continue', busy: true });
    expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
  });

  it('offers a retry after a timeout', async () => {
    stubFailure('post', '/auth/magic/verify', 'timeout');
    await renderApp({ role: null, path: 'sign-in-link?token=abc' });
    await screen.findByText('The request took too long.');
    stubApi('post', '/auth/magic/verify', { token: 'new-token', user: buildUser() });
    await pressButton('Retry');
    expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
  });

  it('leads from an expired link back to sign-in', async () => {
    stubRefusal('post', '/auth/magic/verify', EXPIRED);
    await renderApp({ role: null, path: 'sign-in-link?token=abc' });
    expect(await screen.findByText('You need a new link')).toBeVisible();
    await pressButton('Back to sign in');
    expect(await screen.findByText('Sign in to your fleet')).toBeVisible();
  });

  it('asks before replacing the current session', async () => {
    await renderApp({ path: 'sign-in-link?token=abc' });
    expect(await screen.findByText(/replaces your current sign-in as pat@/)).toBeVisible();
    expect(getRequests('post', '/auth/magic/verify')).toHaveLength(0);
  });

  it('revokes the session that it replaces', async () => {
    stubApi('post', '/auth/magic/verify', { token: 'new-token', user: NEW_DRIVER });
    await renderApp({ path: 'sign-in-link?token=abc' });
    await pressButton('Continue');
    await screen.findByLabelText('New password');
    expect(getRequests('post', '/auth/logout')[0]?.headers.Authorization).toBe('Bearer test-token');
  });
});

describe('invite', () => {
  async function acceptInvite() {
    stubApi('post', '/auth/invite/accept', { token: 'new-token', user: NEW_DRIVER });
    await pressButton('Accept invite');
  }

  it('lets the new user set a password', async () => {
    stubApi('put', '/me/password', { ...NEW_DRIVER, hasPassword: true });
    await renderApp({ role: null, path: 'invite?token=abc' });
    await acceptInvite();
    await fillField('New password', 'three plain words');
    await pressButton('Save password');
    await screen.findByRole('tab', { name: 'Account' });
    expect(getRequests('put', '/me/password')[0]?.body).toEqual({ password: 'three plain words' });
  });

  it('lets the new user skip the password', async () => {
    await renderApp({ role: null, path: 'invite?token=abc' });
    await acceptInvite();
    await screen.findByLabelText('New password');
    await pressButton('Not now');
    expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
  });

  it('moves a signed-in user with no fleet into the fleet', async () => {
    await renderApp({ user: { ...NEW_DRIVER, fleet: null }, path: 'invite?token=abc' });
    stubApi('get', '/me', NEW_DRIVER);
    await acceptInvite();
    expect(await screen.findByText('Welcome to Harbor Freightways')).toBeVisible();
  });

  it("shows the server's reason for an expired invite", async () => {
    stubRefusal('post', '/auth/invite/accept', EXPIRED);
    await renderApp({ role: null, path: 'invite?token=abc' });
    await pressButton('Accept invite');
    expect(await screen.findByText(EXPIRED.reason)).toBeVisible();
  });
});
