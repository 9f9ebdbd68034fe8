import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/stores/sessionStore';
import { getRequests, renderApp, stubApi, stubFailure } from '@/testing';
import { createFakePush } from '@/testing/fakes/push';
import type { Schema } from '@/types/schema';

jest.useFakeTimers({ now: new Date('2026-06-15T18:00:00Z') });

const READ_PATH = '/notifications/{notification_id}/read';

function buildItem(overrides: Partial<Schema<'InboxItem'>> = {}): Schema<'InboxItem'> {
  return {
    id: 'notification-1',
    event: 'txn_declined',
    title: 'Purchase declined',
    body: 'The daily limit is used up.',
    path: 'notification-settings',
    readAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function stubInbox(items: Schema<'InboxItem'>[]) {
  const unreadCount = items.filter((item) => item.readAt === null).length;
  stubApi('get', '/notifications', { items, nextCursor: null });
  stubApi('get', '/notifications/unread-count', { unreadCount });
}

async function renderInbox() {
  const push = createFakePush();
  await renderApp({ role: 'driver', path: 'inbox', adapters: { push } });
  return push;
}

beforeEach(() => {
  stubApi('get', '/notification-preferences', { items: [] });
  stubApi('post', READ_PATH, undefined);
});

it('announces an unread notification as unread', async () => {
  stubInbox([buildItem()]);
  await renderInbox();

  expect(await screen.findByLabelText(/^Unread\. Purchase declined/)).toBeOnTheScreen();
});

it('shows one heading for notifications of the same day', async () => {
  stubInbox([buildItem(), buildItem({ id: 'notification-2' })]);
  await renderInbox();

  expect(await screen.findAllByText('Today')).toHaveLength(1);
});

it("counts unread notifications on a driver's tab", async () => {
  stubInbox([buildItem(), buildItem({ id: 'notification-2' })]);
  await renderInbox();

  expect(await screen.findByLabelText('Alerts, 2 unread')).toBeOnTheScreen();
});

it("opens a pressed notification's screen and marks it read", async () => {
  stubInbox([buildItem()]);
  await renderInbox();

  fireEvent.press(await screen.findByText('Purchase declined'));

  expect(await screen.findByText(/Emails go to/)).toBeOnTheScreen();
  expect(getRequests('post', READ_PATH)).toHaveLength(1);
});

it('marks everything read', async () => {
  stubInbox([buildItem()]);
  stubApi('post', '/notifications/read', undefined);
  await renderInbox();
  const button = await screen.findByLabelText('Mark all as read');
  stubInbox([buildItem({ readAt: new Date().toISOString() })]);

  fireEvent.press(button);

  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).not.toBeOnTheScreen());
});

it('shows the empty state', async () => {
  stubInbox([]);
  await renderInbox();

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  stubFailure('get', '/notifications', 'timeout');
  await renderInbox();

  expect(await screen.findByRole('button', { name: /Retry|Try again/ })).toBeOnTheScreen();
});

it('lists a push that arrives while the app is open', async () => {
  stubInbox([]);
  const push = await renderInbox();
  await screen.findByText('No alerts yet');
  stubInbox([buildItem()]);

  act(() => push.listeners?.onReceive());

  expect(await screen.findByText('Purchase declined')).toBeOnTheScreen();
});

it('shows a new notification when its tab is reopened', async () => {
  stubInbox([]);
  await renderInbox();
  await screen.findByText('No alerts yet');
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  stubInbox([buildItem()]);

  fireEvent.press(screen.getByRole('tab', { name: 'Alerts' }));

  expect(await screen.findByText('Purchase declined')).toBeOnTheScreen();
});

it('opens the screen of a tapped push', async () => {
  stubInbox([]);
  const push = await renderInbox();

  act(() => push.listeners?.onTap({ notificationId: '1', path: 'notification-settings' }));

  expect(await screen.findByText(/Emails go to/)).toBeOnTheScreen();
});

it('clears the tray at sign-out', async () => {
  stubInbox([]);
  stubApi('post', '/auth/logout', undefined);
  const push = await renderInbox();

  await act(async () => signOut());

  expect(push.dismissAll).toHaveBeenCalled();
});
