import { useIsFetching } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { getRequests, pressButton, renderWithProviders, stubApi } from '@/testing';
import { createFakePush } from '@/testing/fakes/push';

import { PushOffer } from './PushOffer';

jest.useFakeTimers();

const TITLE = 'Get alerts on this phone';

/** Signals that the permission and the stored answer have loaded, so absence can be asserted. */
function LoadedOffer() {
  const isLoading = useIsFetching({ queryKey: ['push'] }) > 0;
  return (
    <>
      <PushOffer />
      {!isLoading && <Text>Loaded</Text>}
    </>
  );
}

async function waitForQueries() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await screen.findByText('Loaded');
}

it('asks for permission and registers the phone when accepted', async () => {
  stubApi('put', '/me/push-token', undefined);
  await renderWithProviders(<PushOffer />);
  await screen.findByText(TITLE);
  await pressButton('Turn on alerts');
  await waitFor(() => expect(getRequests('put', '/me/push-token')).toHaveLength(1));
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('stays dismissed after a restart, without asking for permission', async () => {
  const { adapters, restart } = await renderWithProviders(<LoadedOffer />);
  await screen.findByText(TITLE);
  await pressButton('No thanks');
  await restart();
  await waitForQueries();
  expect(screen.queryByText(TITLE)).toBeNull();
  expect(adapters.push.requestPermission).not.toHaveBeenCalled();
});

it('is hidden once the system has refused permission', async () => {
  await renderWithProviders(<LoadedOffer />, { adapters: { push: createFakePush('blocked') } });
  await waitForQueries();
  expect(screen.queryByText(TITLE)).toBeNull();
});
