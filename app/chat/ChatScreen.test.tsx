import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { io } from 'socket.io-client';

import { useOptionalUser } from '@/hooks/useCurrentUser';
import { useSessionStore } from '@/stores/sessionStore';
import {
  fillField,
  getRequests,
  pressButton,
  renderApp,
  renderWithProviders,
  stubApi,
  stubFailure,
  stubPending,
  stubRefusal,
} from '@/testing';
import { buildChatMessage, buildHistory, buildThread, FakeSocket } from '@/testing/chat';
import type { ChatHistory } from '@/types/chat';

import { ChatScreen } from './ChatScreen';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers({ now: new Date('2026-06-15T18:00:00Z') });

const EMPTY_HISTORY: ChatHistory = {
  items: [],
  nextCursor: null,
  thread: buildThread(0, { status: 'closed', agentName: null }),
};

let socket: FakeSocket;

function SignedInChat() {
  return useOptionalUser() && <ChatScreen />;
}

beforeEach(() => {
  jest.mocked(io).mockImplementation(() => (socket = new FakeSocket()) as never);
  stubApi('post', '/chat/read', { count: 0 });
});

async function openChat(history = buildHistory(1, 1)) {
  stubApi('get', '/chat/history', history);
  const rendered = await renderWithProviders(<SignedInChat />);
  await socket.acceptConnection();
  await waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  return rendered;
}

async function sendMessage(body: string) {
  await fillField('Message', body);
  await pressButton('Send');
  return socket.sentMessages.at(-1)!;
}

function buildOwnMessage(sequence: number, payload: object) {
  return buildChatMessage(sequence, { senderRole: 'user', senderId: 'manager-1', ...payload });
}

function deliverMessage(sequence: number) {
  const update = { message: buildChatMessage(sequence), thread: buildThread(sequence) };
  return socket.deliverEvent('message', update);
}

async function expectBodies(expectedBodies: string[]) {
  await waitFor(() => {
    const bodies = screen.getAllByTestId('message-body').map((body) => body.props.children);
    expect(bodies.reverse()).toEqual(expectedBodies);
  });
}

describe('history', () => {
  it('shows a skeleton and a disabled composer while loading', async () => {
    stubPending('get', '/chat/history');
    await renderWithProviders(<ChatScreen />);
    await socket.acceptConnection();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  it('offers a retry after a timeout', async () => {
    stubFailure('get', '/chat/history', 'timeout');
    await renderWithProviders(<ChatScreen />);
    await screen.findByText(/took too long/);
    stubApi('get', '/chat/history', buildHistory(1, 1));

    await pressButton(/Try again|Retry/);

    await expectBodies(['Message 1']);
  });

  it('invites the first message', async () => {
    await openChat(EMPTY_HISTORY);

    expect(screen.getByText('How can we help?')).toBeOnTheScreen();
  });

  it('shows one divider for each day', async () => {
    const earlierMessage = buildChatMessage(1, { at: '2026-03-04T12:00:00Z' });
    const items = [buildChatMessage(3), buildChatMessage(2), earlierMessage];

    await openChat({ ...buildHistory(1, 3), items });

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Mar 4, 2026')).toBeOnTheScreen();
  });

  it('loads earlier messages at the top', async () => {
    await openChat(buildHistory(3, 4));
    stubApi('get', '/chat/history', ({ query }) =>
      query.cursor === 'before-3' ? buildHistory(1, 2) : buildHistory(3, 4),
    );

    fireEvent(screen.getByTestId('transcript'), 'endReached');

    await expectBodies(['Message 1', 'Message 2', 'Message 3', 'Message 4']);
  });

  it('marks the displayed messages read', async () => {
    await openChat();

    await deliverMessage(2);

    await waitFor(() =>
      expect(getRequests('post', '/chat/read').at(-1)?.body).toEqual({ sequence: 2 }),
    );
  });
});

describe('thread state', () => {
  const waitingHistory = {
    ...buildHistory(1, 1),
    thread: buildThread(1, { status: 'waiting', agentName: null }),
  };

  it('says that the fleet is waiting', async () => {
    await openChat(waitingHistory);

    expect(screen.getByText("You're in the queue")).toBeOnTheScreen();
  });

  it('names the agent who joins', async () => {
    await openChat(waitingHistory);

    const message = buildChatMessage(2, { kind: 'agent_joined' });
    await socket.deliverEvent('agent_joined', { message, thread: buildThread(2) });

    expect(await screen.findByText('Casey Brooks joined the chat')).toBeOnTheScreen();
    expect(screen.queryByText("You're in the queue")).toBeNull();
  });

  it('says how to start again after the agent closes the chat', async () => {
    await openChat();

    await socket.deliverEvent('closed', {
      message: buildChatMessage(2, { kind: 'closed' }),
      thread: buildThread(2, { status: 'closed', agentName: null }),
    });

    expect(await screen.findByText(/Send a message to start a new chat/)).toBeOnTheScreen();
  });

  it('shows typing until the reply arrives', async () => {
    await openChat();

    await socket.deliverEvent('typing');
    expect(screen.getByLabelText('Casey Brooks is typing')).toBeOnTheScreen();

    await deliverMessage(2);
    expect(screen.queryByLabelText('Casey Brooks is typing')).toBeNull();
  });
});

describe('screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  it('announces a new reply once, and not the loaded history', async () => {
    await openChat();

    await deliverMessage(2);
    await deliverMessage(2);

    await waitFor(() => expect(announce.mock.calls).toEqual([['Casey Brooks: Message 2']]));
  });

  it('announces a reply that arrives above an unsent message', async () => {
    await openChat();
    await sendMessage('Hello');

    await deliverMessage(2);

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Casey Brooks: Message 2'));
  });

  it('announces the agent who joins', async () => {
    await openChat();

    const message = buildChatMessage(2, { kind: 'agent_joined' });
    await socket.deliverEvent('agent_joined', { message, thread: buildThread(2) });

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Casey Brooks joined the chat'));
  });

  it('names the sender of each consecutive message', async () => {
    await openChat(buildHistory(1, 2));

    expect(screen.getByLabelText(/^Casey Brooks: Message 2, \d+:\d\d/)).toBeOnTheScreen();
  });
});

describe('timers', () => {
  it('hides the typing indicator when no reply follows', async () => {
    await openChat();
    await socket.deliverEvent('typing');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByLabelText('Casey Brooks is typing')).toBeNull();
  });

  it('connects again after the server refuses a valid session', async () => {
    await openChat();
    await socket.dropConnection({ isClosedByServer: true });

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });
});

describe('sending', () => {
  it('marks a message as sending, then sent, and shows it once', async () => {
    await openChat(EMPTY_HISTORY);

    const { payload, resolve } = await sendMessage(' Hello ');
    expect(screen.getByText('Sending')).toBeOnTheScreen();
    const update = { message: buildOwnMessage(1, payload), thread: buildThread(1) };
    stubApi('get', '/chat/history', { ...buildHistory(1, 1), items: [update.message] });
    await socket.deliverEvent('message', update);
    await act(async () => resolve(update));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    await expectBodies(['Hello']);
  });

  it('retries a timed-out message with the same id', async () => {
    await openChat();
    const { payload, reject } = await sendMessage('Hello');
    await act(async () => reject(new Error('operation has timed out')));
    expect(screen.getByText('Not sent')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(socket.sentMessages.map((message) => message.payload)).toEqual([payload, payload]);
  });

  it("shows the server's reason for a refusal", async () => {
    await openChat();
    const { resolve } = await sendMessage('Hello');

    await act(async () => resolve({ error: { code: 'rate_limited', reason: 'Wait a minute.' } }));

    expect(screen.getByText('Wait a minute.')).toBeOnTheScreen();
  });

  it('disables Retry while reconnecting', async () => {
    await openChat();
    await sendMessage('Hello');

    await socket.dropConnection();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeDisabled();
  });

  it('asks before leaving a message that is still sending', async () => {
    stubApi('get', '/chat/history', buildHistory(1, 1));
    await renderApp({ path: 'chat' });
    await screen.findByText('Message 1');
    await socket.acceptConnection();
    await sendMessage('Hello');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a failed message', async () => {
    await openChat();
    await sendMessage('Hello');
    await socket.dropConnection();

    await pressButton('Delete');

    await expectBodies(['Message 1']);
  });

  it('keeps a long draft and says how much to remove', async () => {
    await openChat();

    await fillField('Message', 'a'.repeat(2003));

    expect(screen.getByText(/Shorten this one by 3\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends one typing event for consecutive keystrokes', async () => {
    await openChat();
    const input = screen.getByLabelText('Message');

    fireEvent.changeText(input, 'H');
    fireEvent.changeText(input, 'Hi');

    expect(socket.emit.mock.calls).toEqual([['typing']]);
  });
});

describe('connection', () => {
  it('shows a banner after a drop', async () => {
    await openChat();

    await socket.dropConnection();

    expect(screen.getByText('Connection lost. Reconnecting…')).toBeOnTheScreen();
  });

  it('keeps the draft in a disabled composer after a drop', async () => {
    await openChat();
    await fillField('Message', 'Draft');

    await socket.dropConnection();

    expect(screen.getByDisplayValue('Draft')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows missed messages once and in order after reconnecting', async () => {
    await openChat();
    await socket.dropConnection();
    stubApi('get', '/chat/history', buildHistory(1, 3));

    await socket.acceptConnection();
    await deliverMessage(3);
    await deliverMessage(2);

    await expectBodies(['Message 1', 'Message 2', 'Message 3']);
  });

  it('marks a failed message sent when the server had stored it', async () => {
    await openChat(EMPTY_HISTORY);
    const { payload } = await sendMessage('Hello');
    await socket.dropConnection();
    stubApi('get', '/chat/history', {
      ...buildHistory(1, 1),
      items: [buildOwnMessage(1, payload)],
    });

    await socket.acceptConnection();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    await expectBodies(['Hello']);
  });

  it('fetches the messages that a sync event announces', async () => {
    await openChat();
    stubApi('get', '/chat/history', buildHistory(1, 2));

    await socket.deliverEvent('sync', { lastSequence: 2 });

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
    await socket.acceptConnection();

    expect(socket.sentMessages).toEqual([]);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('ends a revoked session when the server closes the socket', async () => {
    await openChat();
    stubRefusal('get', '/chat/history', { status: 401, reason: 'Your session has ended.' });

    await socket.dropConnection({ isClosedByServer: true });

    await waitFor(() => expect(useSessionStore.getState().hasExpired).toBe(true));
  });
});
