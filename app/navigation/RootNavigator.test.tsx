import { act, screen } from '@testing-library/react-native';

import { openPath } from '@/stores/linkStore';
import { buildUser, getRequests, renderApp, stubApi, stubRefusal } from '@/testing';

jest.useFakeTimers();

it.each([
  ['manager', 'Dashboard'],
  ['driver', 'Finder'],
] as const)('opens a %s on the %s', async (role, name) => {
  await renderApp({ role });
  expect(await screen.findByRole('tab', { name, selected: true })).toBeVisible();
});

it.each(['users', 'settings'])('refuses a driver the link %s', async (path) => {
  await renderApp({ role: 'driver', path });
  expect(await screen.findByText('Access refused')).toBeVisible();
  expect([...getRequests('get', '/users'), ...getRequests('get', '/fleet')]).toEqual([]);
});

it('returns to sign-in with a message when the session has expired', async () => {
  stubRefusal('get', '/fleet', { status: 401, reason: 'Session ended.' });
  await renderApp({ path: 'settings' });
  expect(await screen.findByText('Your session has ended. Please sign in again.')).toBeVisible();
});

it("switches to the driver's tabs when a 403 reveals a demotion", async () => {
  await renderApp();
  await screen.findByRole('tab', { name: 'Account' });
  stubApi('get', '/me', { ...buildUser(), role: 'driver' });
  stubRefusal('get', '/fleet', { status: 403, reason: 'Managers only.' });
  act(() => openPath('settings'));
  expect(await screen.findByRole('tab', { name: /^Alerts/ })).toBeVisible();
});

it('opens a tab from a link while a stack screen is shown', async () => {
  await renderApp({ path: 'settings' });
  await screen.findByRole('heading', { name: 'Account settings' });
  act(() => openPath('account'));
  expect(await screen.findByRole('tab', { name: 'Account', selected: true })).toBeVisible();
});
