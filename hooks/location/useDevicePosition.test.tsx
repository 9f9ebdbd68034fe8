import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { AdaptersContext } from '@/hooks/useAdapters';
import { createFakeAdapters } from '@/testing/fakes';
import { createFakeLocation, type FakeLocation } from '@/testing/fakes/location';

import { POSITION_TIMEOUT_MS, useDevicePosition } from './useDevicePosition';

const FIX = { lat: 42, lng: -93 };

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderPosition(location: FakeLocation, isInitiallyEnabled = true) {
  const adapters = { ...createFakeAdapters(), location };
  const { result, rerender } = renderHook(
    (isEnabled: boolean) => useDevicePosition('search', isEnabled),
    {
      initialProps: isInitiallyEnabled,
      wrapper: ({ children }: PropsWithChildren) => (
        <AdaptersContext value={adapters}>{children}</AdaptersContext>
      ),
    },
  );
  await advanceTime(0);
  async function leaveAndReturn() {
    await act(async () => rerender(false));
    await act(async () => rerender(true));
  }
  return { result, leaveAndReturn };
}

async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.at(-1)?.[1]('active'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('times out after 10 s without a fix', async () => {
  const { result } = await renderPosition(createFakeLocation());

  await advanceTime(POSITION_TIMEOUT_MS - 1);
  expect(result.current.status).toBe('locating');
  await advanceTime(1);
  expect(result.current.status).toBe('timedOut');
});

it('accepts a fix that arrives after the timeout', async () => {
  const location = createFakeLocation();
  const { result } = await renderPosition(location);
  await advanceTime(POSITION_TIMEOUT_MS);

  act(() => location.emitFix(FIX));

  expect(result.current.status).toBe('located');
});

it('keeps the only fix of a stationary device past the timeout', async () => {
  const { result } = await renderPosition(createFakeLocation({ fix: FIX }));

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(result.current.fix).toMatchObject(FIX);
});

it('discards the fix of an earlier visit when no new one arrives in 10 s', async () => {
  const location = createFakeLocation({ fix: FIX });
  const { result, leaveAndReturn } = await renderPosition(location);
  jest.spyOn(location, 'watchPosition').mockReturnValue(jest.fn());
  await leaveAndReturn();

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(result.current).toMatchObject({ status: 'timedOut', fix: null });
});

it('detects access granted in the system settings', async () => {
  const location = createFakeLocation({ access: 'blocked', fix: FIX });
  const { result } = await renderPosition(location);
  expect(result.current.status).toBe('blocked');

  location.setAccess('granted');
  await returnToForeground();

  expect(result.current.status).toBe('located');
});

it('waits a full timeout for the first fix after a late grant', async () => {
  const location = createFakeLocation({ access: 'blocked' });
  const { result } = await renderPosition(location);
  await advanceTime(POSITION_TIMEOUT_MS);

  location.setAccess('granted');
  await returnToForeground();

  expect(result.current.status).toBe('locating');
});

it('does not prompt while disabled', async () => {
  const location = createFakeLocation();

  await renderPosition(location, false);

  expect(location.requestAccess).not.toHaveBeenCalled();
});

it('does not prompt again on a return to the screen', async () => {
  const location = createFakeLocation({ access: 'denied' });
  const { leaveAndReturn } = await renderPosition(location);

  await leaveAndReturn();

  expect(location.requestAccess).toHaveBeenCalledTimes(1);
});

it('prompts again on a retry', async () => {
  const location = createFakeLocation({ access: 'denied' });
  const { result } = await renderPosition(location);

  await act(async () => result.current.retry());

  expect(location.requestAccess).toHaveBeenCalledTimes(2);
});
