import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests, renderWithProviders, stubApi, stubFailure, stubRefusal } from '@/testing';
import { createFakePush, FAKE_PUSH_TOKEN } from '@/testing/fakes/push';
import type { PushPermission } from '@/types/adapters/push';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

jest.useFakeTimers();

const PATH = '/notification-preferences';
const PREFERENCE = { event: 'low_credit', push: true, email: true } as const;

async function renderSettings(permission: PushPermission = 'granted') {
  const push = createFakePush(permission);
  const { setOnline } = await renderWithProviders(<NotificationSettingsScreen />, {
    adapters: { push },
  });
  return { push, setOnline, toggle: await screen.findByLabelText('Low credit by email') };
}

beforeEach(() => {
  stubApi('get', PATH, { items: [PREFERENCE] });
  stubApi('put', '/me/push-token', undefined);
});

it('saves only the toggled channel', async () => {
  const { toggle } = await renderSettings();
  const saved = { items: [{ ...PREFERENCE, email: false }] };
  stubApi('patch', PATH, saved);
  stubApi('get', PATH, saved);

  fireEvent.press(toggle);

  await waitFor(() => expect(toggle).not.toBeChecked());
  expect(getRequests('patch', PATH)[0]?.body).toEqual({ event: 'low_credit', email: false });
});

it("keeps the toggle and shows the server's reason after a refusal", async () => {
  stubRefusal('patch', PATH, { status: 403, reason: 'Only fleet managers get this.' });
  const { toggle } = await renderSettings();

  fireEvent.press(toggle);

  expect(await screen.findByText('Only fleet managers get this.')).toBeOnTheScreen();
  expect(toggle).toBeChecked();
});

it('sends nothing while offline', async () => {
  const { toggle, setOnline } = await renderSettings();
  await setOnline(false);

  fireEvent.press(toggle);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(getRequests('patch', PATH)).toEqual([]);
});

it('does not request permission until the user chooses to', async () => {
  const { push } = await renderSettings('undetermined');

  expect(push.requestPermission).not.toHaveBeenCalled();
});

it('registers the token after the user grants permission', async () => {
  await renderSettings('undetermined');

  fireEvent.press(screen.getByLabelText('Turn on'));

  await waitFor(() =>
    expect(getRequests('put', '/me/push-token')[0]?.body).toEqual({ token: FAKE_PUSH_TOKEN }),
  );
});

it("opens the system's settings when push is turned off there", async () => {
  const { push } = await renderSettings('blocked');

  fireEvent.press(screen.getByLabelText('Settings'));

  expect(push.openSettings).toHaveBeenCalled();
});

it('says when the token could not be registered', async () => {
  stubFailure('put', '/me/push-token', 'network');
  await renderSettings();

  expect(await screen.findByText(/couldn't set up push alerts/)).toBeOnTheScreen();
});
