import { screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { ChatScreen } from '@/app/chat/ChatScreen';
import { useOptionalUser } from '@/hooks/useCurrentUser';
import { fillField, pressButton, renderApp, renderWithProviders, stubApi } from '@/testing';
import { buildChatMessage, buildHistory, buildThread, FakeSocket } from '@/testing/chat';
import type { ChatHistory } from '@/types/chat';

export const EMPTY_HISTORY: ChatHistory = {
  items: [],
  nextCursor: null,
  thread: buildThread(0, { status: 'closed', agentName: null }),
};

/** The socket that the screen opened last. */
export function getSocket(): FakeSocket {
  return jest.mocked(io).mock.results.at(-1)?.value;
}

function SignedInChat() {
  return useOptionalUser() && <ChatScreen />;
}

/** The test file must mock socket.io-client. */
export function stubChatServer(): void {
  jest.mocked(io).mockImplementation(() => new FakeSocket() as never);
  stubApi('post', '/chat/read', { count: 0 });
}

export async function openChat(history = buildHistory(1, 1)) {
  stubApi('get', '/chat/history', history);
  const rendered = await renderWithProviders(<SignedInChat />);
  await getSocket().acceptConnection();
  await waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  return rendered;
}

export async function openChatInApp() {
  stubApi('get', '/chat/history', buildHistory(1, 1));
  await renderApp({ path: 'chat' });
  await screen.findByText('Message 1');
  await getSocket().acceptConnection();
}

export async function sendMessage(body: string) {
  await fillField('Message', body);
  await pressButton('Send');
  return getSocket().sentMessages.at(-1)!;
}

export function buildOwnMessage(sequence: number, payload: object) {
  return buildChatMessage(sequence, { senderRole: 'user', senderId: 'manager-1', ...payload });
}

export function deliverMessage(sequence: number) {
  const update = { message: buildChatMessage(sequence), thread: buildThread(sequence) };
  return getSocket().deliverEvent('message', update);
}

export async function expectBodies(expectedBodies: string[]) {
  await waitFor(() => {
    const bodies = screen.getAllByTestId('message-body').map((body) => body.props.children);
    expect(bodies.reverse()).toEqual(expectedBodies);
  });
}
