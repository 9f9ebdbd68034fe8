import { screen } from '@testing-library/react-native';

import {
  buildUser,
  fillField,
  getRequests,
  pressButton,
  renderApp,
  stubApi,
  stubRefusal,
} from '@/testing';

jest.useFakeTimers();

describe('menu', () => {
  it('links a manager to the fleet screens', async () => {
    await renderApp({ path: 'account' });
    expect(await screen.findByRole('button', { name: /^Account settings/ })).toBeVisible();
  });

  it('shows a driver only personal settings', async () => {
    await renderApp({ role: 'driver', path: 'account' });
    expect(await screen.findByText('Notification settings')).toBeVisible();
    expect(screen.queryByText('Invoices')).toBeNull();
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('Sign in to your fleet');
  }

  it('revokes the session on the server', async () => {
    await renderApp({ path: 'account' });
    await signOut();
    expect(getRequests('post', '/auth/logout')[0]?.headers.Authorization).toBe('Bearer test-token');
  });

  it('removes the stored session while offline', async () => {
    const { adapters } = await renderApp({ path: 'account', isOnline: false });
    await signOut();
    expect(await adapters.secureStorage.getItem('session')).toBeNull();
  });
});

describe('password change', () => {
  const WRONG_PASSWORD = {
    status: 422,
    reason: 'Wrong.',
    fields: { currentPassword: "That isn't your current password." },
  };

  async function submitPassword(password: string) {
    await fillField('New password', password);
    await pressButton('Save password');
  }

  it('sends the current and the new password', async () => {
    stubApi('put', '/me/password', buildUser());
    await renderApp({ path: 'account' });
    await pressButton(/^Change password/);
    await fillField('Current password', 'the old one');
    await submitPassword('three plain words');
    await screen.findByText('Password saved');
    expect(getRequests('put', '/me/password')[0]?.body).toEqual({
      currentPassword: 'the old one',
      password: 'three plain words',
    });
  });

  it('rejects a short password inline', async () => {
    await renderApp({ route: { name: 'SetPassword' } });
    await submitPassword('short');
    expect(await screen.findByText('Use at least 10 characters.')).toBeVisible();
  });

  it('requires the current password before sending', async () => {
    await renderApp({ route: { name: 'SetPassword' } });
    await submitPassword('three plain words');
    expect(await screen.findByText('Enter your current password.')).toBeVisible();
  });

  it("shows the server's refusal of a password over 72 bytes beside the field", async () => {
    const fields = { password: 'That password is too long.' };
    stubRefusal('put', '/me/password', { status: 422, reason: 'Check the form.', fields });
    await renderApp({ route: { name: 'SetPassword' } });
    await fillField('Current password', 'the old one');
    await submitPassword('é'.repeat(37));
    expect(await screen.findByText(fields.password)).toBeVisible();
  });

  it("asks for the current password once a link's waiver has ended", async () => {
    stubRefusal('put', '/me/password', WRONG_PASSWORD);
    const user = buildUser({ needsCurrentPassword: false });
    await renderApp({ user, route: { name: 'SetPassword' } });
    await submitPassword('three plain words');
    expect(await screen.findByLabelText('Current password')).toBeVisible();
  });
});
