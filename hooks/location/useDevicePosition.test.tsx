import { act, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus, Text } from 'react-native';

import { AdaptersContext } from '@/hooks/useAdapters';
import { renderWithProviders } from '@/testing';
import { createFakeAdapters } from '@/testing/fakes';
import { createFakeLocation, type FakeLocation } from '@/testing/fakes/location';

import { POSITION_TIMEOUT_MS, useDevicePosition } from './useDevicePosition';

const FIX = { lat: 42, lng: -93 };

function Status({ isEnabled }: { isEnabled: boolean }) {
  return <Text>{useDevicePosition('search', isEnabled).status}</Text>;
}

function renderStatus(location: FakeLocation, isEnabled = true) {
  return renderWithProviders(<Status isEnabled={isEnabled} />, { adapters: { location } });
}

async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active' as AppStateStatus)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('times out after 10 s without a fix, and recovers on a later one', async () => {
  const location = createFakeLocation();
  await renderStatus(location);

  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS - 1));
  expect(screen.getByText('locating')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByText('timedOut')).toBeOnTheScreen();
  act(() => location.emitFix(FIX));
  expect(screen.getByText('located')).toBeOnTheScreen();
});

it('picks up access granted in the system settings', async () => {
  const location = createFakeLocation({ access: 'blocked', fix: FIX });
  await renderStatus(location);
  expect(screen.getByText('blocked')).toBeOnTheScreen();

  location.setAccess('granted');
  await returnToForeground();

  expect(screen.getByText('located')).toBeOnTheScreen();
});

it('waits a full timeout for the first fix after a late grant', async () => {
  const location = createFakeLocation({ access: 'blocked' });
  await renderStatus(location);
  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

  location.setAccess('granted');
  await returnToForeground();

  expect(screen.getByText('locating')).toBeOnTheScreen();
});

it('does not prompt while disabled', async () => {
  const location = createFakeLocation();

  await renderStatus(location, false);

  expect(location.requestAccess).not.toHaveBeenCalled();
});

it('prompts again on a retry, but not on a return to the screen', async () => {
  const location = createFakeLocation({ access: 'denied' });
  const adapters = { ...createFakeAdapters(), location };
  const { result, rerender } = renderHook(
    (isEnabled: boolean) => useDevicePosition('search', isEnabled),
    {
      initialProps: true,
      wrapper: ({ children }: PropsWithChildren) => (
        <AdaptersContext value={adapters}>{children}</AdaptersContext>
      ),
    },
  );

  await act(async () => rerender(false));
  await act(async () => rerender(true));
  expect(location.requestAccess).toHaveBeenCalledTimes(1);

  await act(async () => result.current.retry());
  expect(location.requestAccess).toHaveBeenCalledTimes(2);
});
