import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  fillField,
  getRequests,
  pressButton,
  renderWithProviders,
  stubApi,
  stubFailure,
  stubPending,
} from '@/testing';
import { buildChatMessage, buildHistory, buildThread } from '@/testing/chat';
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

import { ChatScreen } from './ChatScreen';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers({ now: new Date('2026-06-15T18:00:00Z') });

beforeEach(stubChatServer);

describe('history', () => {
  it('shows a skeleton and a disabled composer while loading', async () => {
    stubPending('get', '/chat/history');
    await renderWithProviders(<ChatScreen />);
    await getSocket().acceptConnection();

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
    await getSocket().deliverEvent('agent_joined', { message, thread: buildThread(2) });

    expect(await screen.findByText('Casey Brooks joined the chat')).toBeOnTheScreen();
    expect(screen.queryByText("You're in the queue")).toBeNull();
  });

  it('says how to start again after the agent closes the chat', async () => {
    await openChat();

    await getSocket().deliverEvent('closed', {
      message: buildChatMessage(2, { kind: 'closed' }),
      thread: buildThread(2, { status: 'closed', agentName: null }),
    });

    expect(await screen.findByText(/Send a message to start a new chat/)).toBeOnTheScreen();
  });

  it('shows typing until the reply arrives', async () => {
    await openChat();

    await getSocket().deliverEvent('typing');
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
    await getSocket().deliverEvent('agent_joined', { message, thread: buildThread(2) });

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
    await getSocket().deliverEvent('typing');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByLabelText('Casey Brooks is typing')).toBeNull();
  });

  it('connects again after the server refuses a valid session', async () => {
    await openChat();
    await getSocket().dropConnection({ isClosedByServer: true });

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(getSocket().connect).toHaveBeenCalledTimes(1);
  });
});

describe('sending', () => {
  it('marks a message as sending, then sent, and shows it once', async () => {
    await openChat(EMPTY_HISTORY);

    const { payload, resolve } = await sendMessage(' Hello ');
    expect(screen.getByText('Sending')).toBeOnTheScreen();
    const update = { message: buildOwnMessage(1, payload), thread: buildThread(1) };
    stubApi('get', '/chat/history', { ...buildHistory(1, 1), items: [update.message] });
    await getSocket().deliverEvent('message', update);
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

    expect(getSocket().sentMessages.map((message) => message.payload)).toEqual([payload, payload]);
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

    await getSocket().dropConnection();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeDisabled();
  });

  it('asks before leaving a message that is still sending', async () => {
    await openChatInApp();
    await sendMessage('Hello');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a failed message', async () => {
    await openChat();
    await sendMessage('Hello');
    await getSocket().dropConnection();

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

    expect(getSocket().emit.mock.calls).toEqual([['typing']]);
  });
});
