import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Input } from '@/components/ui';
import { sendRequest } from '@/services/apiClient';
import {
  getRequests,
  pressButton,
  renderWithProviders,
  stubApi,
  stubFailure,
  stubPending,
  stubRefusal,
} from '@/testing';

import { useApiMutation } from './useApiMutation';

function Sender({ onSuccess }: { onSuccess?: () => void }) {
  const [email, setEmail] = useState('pat@example.com');
  const { submit } = useApiMutation({
    send: (body: { email: string }, idempotencyKey) =>
      sendRequest('post', '/auth/magic', { body, idempotencyKey }),
    invalidates: [['links']],
    successMessage: 'Sent',
    onSuccess,
  });
  return (
    <>
      <Input aria-label="Email" value={email} onChangeText={setEmail} />
      <Button label="Send" onPress={() => submit({ email })} />
    </>
  );
}

const listKeys = () =>
  getRequests('post', '/auth/magic').map(({ headers }) => headers['Idempotency-Key']);

async function sendUntilTimeout() {
  stubFailure('post', '/auth/magic', 'timeout');
  await renderWithProviders(<Sender />);
  await pressButton('Send');
  await screen.findByText('The request took too long.');
  stubApi('post', '/auth/magic', undefined);
}

it('shows the offline toast and queues nothing', async () => {
  const { setOnline } = await renderWithProviders(<Sender />, { isOnline: false });
  await pressButton('Send');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setOnline(true);
  expect(listKeys()).toHaveLength(0);
});

it('sends one request for a double tap', async () => {
  stubPending('post', '/auth/magic');
  await renderWithProviders(<Sender />);
  const button = screen.getByRole('button', { name: 'Send' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitFor(() => expect(listKeys()).toHaveLength(1));
});

it.each(['Retry', 'Send'])('reuses the idempotency key when %s follows a timeout', async (name) => {
  await sendUntilTimeout();
  await pressButton(name);
  await screen.findByText('Sent');
  expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]);
});

it('uses a new key when the variables changed after a timeout', async () => {
  await sendUntilTimeout();
  fireEvent.changeText(screen.getByLabelText('Email'), 'lee@example.com');
  await pressButton('Send');
  await screen.findByText('Sent');
  expect(new Set(listKeys()).size).toBe(2);
});

it('keeps the key while the server reports that the first request is still running', async () => {
  await sendUntilTimeout();
  stubRefusal('post', '/auth/magic', { status: 409, reason: 'Still running.' });
  await pressButton('Retry');
  await screen.findByText('Still running.');
  stubApi('post', '/auth/magic', undefined);
  await pressButton('Send');
  await screen.findByText('Sent');
  expect(new Set(listKeys()).size).toBe(1);
});

it('uses a new key and calls onSuccess for each successful request', async () => {
  const onSuccess = jest.fn();
  stubApi('post', '/auth/magic', undefined);
  await renderWithProviders(<Sender onSuccess={onSuccess} />);
  await pressButton('Send');
  await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(1));
  await pressButton('Send');
  await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(2));
  expect(new Set(listKeys()).size).toBe(2);
});

it("shows a refusal's reason with no retry offer", async () => {
  stubRefusal('post', '/auth/magic', { status: 422, reason: 'That is not allowed.' });
  await renderWithProviders(<Sender />);
  await pressButton('Send');
  expect(await screen.findByText('That is not allowed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('refetches the invalidated queries when the outcome is unknown', async () => {
  const queryFn = jest.fn(async () => null);
  function SenderWithQuery() {
    useQuery({ queryKey: ['links'], queryFn });
    return <Sender />;
  }
  stubFailure('post', '/auth/magic', 'timeout');
  await renderWithProviders(<SenderWithQuery />);
  await pressButton('Send');
  await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(2));
});
