import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';
import { buildUser, fillField, stubApi, stubRefusal } from '@/testing';
import { buildHistory } from '@/testing/chat';
import {
  buildOwnMessage,
  deliverMessage,
  EMPTY_HISTORY,
  expectBodies,
  getSocket,
  openChat,
  openChatInApp,
  sendMessage,
  stubChatServer,
} from '@/testing/chatScreen';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers({ now: new Date('2026-06-15T18:00:00Z') });

beforeEach(stubChatServer);

it('shows a banner after a drop', async () => {
  await openChat();

  await getSocket().dropConnection();

  expect(screen.getByText('Connection lost. Reconnecting…')).toBeOnTheScreen();
});

it('keeps the draft in a disabled composer after a drop', async () => {
  await openChat();
  await fillField('Message', 'Draft');

  await getSocket().dropConnection();

  expect(screen.getByDisplayValue('Draft')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('shows missed messages once and in order after reconnecting', async () => {
  await openChat();
  await getSocket().dropConnection();
  stubApi('get', '/chat/history', buildHistory(1, 3));

  await getSocket().acceptConnection();
  await deliverMessage(3);
  await deliverMessage(2);

  await expectBodies(['Message 1', 'Message 2', 'Message 3']);
});

it('marks a failed message sent when the server had stored it', async () => {
  await openChat(EMPTY_HISTORY);
  const { payload } = await sendMessage('Hello');
  await getSocket().dropConnection();
  stubApi('get', '/chat/history', {
    ...buildHistory(1, 1),
    items: [buildOwnMessage(1, payload)],
  });

  await getSocket().acceptConnection();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  await expectBodies(['Hello']);
});

it('fetches the messages that a sync event announces', async () => {
  await openChat();
  stubApi('get', '/chat/history', buildHistory(1, 2));

  await getSocket().deliverEvent('sync', { lastSequence: 2 });

  await expectBodies(['Message 1', 'Message 2']);
});

it('shows the offline toast on the composer while offline', async () => {
  const { setOnline } = await openChat();
  await setOnline(false);

  fireEvent.press(screen.getByTestId('offline-overlay'));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

it('sends nothing by itself when the network returns', async () => {
  const { setOnline } = await openChat();
  await sendMessage('Hello');
  await setOnline(false);

  await setOnline(true);
  await getSocket().acceptConnection();

  expect(getSocket().sentMessages).toEqual([]);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

it("switches to the driver's tabs when the server closes a demoted manager's socket", async () => {
  await openChatInApp();
  stubRefusal('get', '/chat/history', { status: 403, reason: 'Managers only.' });
  stubApi('get', '/me', { ...buildUser(), role: 'driver' });

  await getSocket().dropConnection({ isClosedByServer: true });

  expect(await screen.findByRole('tab', { name: 'My card' })).toBeOnTheScreen();
});

it('ends a revoked session when the server closes the socket', async () => {
  await openChat();
  stubRefusal('get', '/chat/history', { status: 401, reason: 'Your session has ended.' });

  await getSocket().dropConnection({ isClosedByServer: true });

  await waitFor(() => expect(useSessionStore.getState().hasExpired).toBe(true));
});
