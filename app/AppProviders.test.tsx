import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { QueryView, Text } from '@/components/ui';
import { useOptionalUser } from '@/hooks/useCurrentUser';
import { buildAccountKey } from '@/services/accountStorage';
import { sendRequest } from '@/services/apiClient';
import { persistAs } from '@/services/queryClient';
import { signOut, startSession, updateProfile } from '@/stores/sessionStore';
import { buildUser, renderWithProviders, stubApi, stubFailure, stubRefusal } from '@/testing';
import { buildFleetSettings } from '@/testing/fleets';

jest.useFakeTimers();

const CACHE_KEY = buildAccountKey(buildUser().id, 'queries');

function Balance() {
  const query = useQuery({
    queryKey: ['fleet'],
    queryFn: () => sendRequest('get', '/fleet'),
    staleTime: 0,
    ...persistAs('fleet'),
  });
  return <QueryView query={query}>{({ balance }) => <Text>{balance}</Text>}</QueryView>;
}

function Subject() {
  return useOptionalUser() ? <Balance /> : <Text>Signed out</Text>;
}

const stubBalance = (balance: string) => stubApi('get', '/fleet', buildFleetSettings({ balance }));

async function renderCachedBalance() {
  stubBalance('123.45');
  const result = await renderWithProviders(<Subject />);
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('123.45'));
  return result;
}

describe('offline cache', () => {
  it('opens signed in with the cached data and its time after an offline cold start', async () => {
    const { setOnline, restart } = await renderCachedBalance();
    await setOnline(false);
    await restart();
    expect(await screen.findByText('123.45')).toBeVisible();
    expect(screen.getByText(/^Offline · Showing data from .*\d+:\d\d/)).toBeVisible();
  });

  it('keeps the cached data and the session when the server is unreachable', async () => {
    const { restart } = await renderCachedBalance();
    stubFailure('get', '/fleet', 'network');
    await restart();
    expect(await screen.findByText(/couldn't reach Netgallon. Showing data from/)).toBeVisible();
    expect(screen.getByText('123.45')).toBeVisible();
  });

  it('discards a corrupt cache', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await AsyncStorage.setItem(CACHE_KEY, '{"clientState": {');
    stubBalance('9.99');
    await renderWithProviders(<Subject />);
    expect(await screen.findByText('9.99')).toBeVisible();
    expect(consoleError).toHaveBeenCalledWith(expect.objectContaining({ name: 'SyntaxError' }));
    expect(consoleWarn).toHaveBeenCalledWith(expect.stringContaining('will be discarded'));
  });

  it('is erased at sign-out', async () => {
    await renderCachedBalance();
    await act(async () => signOut());
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('is not shown to the next user', async () => {
    const { setOnline } = await renderCachedBalance();
    await setOnline(false);
    await act(async () => startSession({ token: 'next', user: buildUser({ role: 'driver' }) }));
    expect(await screen.findByText('No connection')).toBeVisible();
  });

  it('is not shown to a demoted manager', async () => {
    const { setOnline } = await renderCachedBalance();
    await setOnline(false);
    await act(async () => updateProfile({ ...buildUser(), role: 'driver' }));
    await waitFor(async () =>
      expect((await AsyncStorage.getItem(CACHE_KEY)) ?? '').not.toContain('123.45'),
    );
    expect(screen.getByText('No connection')).toBeVisible();
  });
});

describe('refresh', () => {
  it('refetches when the network returns', async () => {
    const { setOnline } = await renderCachedBalance();
    await setOnline(false);
    stubBalance('200.00');
    await setOnline(true);
    expect(await screen.findByText('200.00')).toBeVisible();
  });

  it('refetches when the app returns to the foreground', async () => {
    await renderCachedBalance();
    stubBalance('200.00');
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
    await act(async () => listeners.forEach((listener) => listener('background')));
    await act(async () => listeners.forEach((listener) => listener('active')));
    expect(await screen.findByText('200.00')).toBeVisible();
  });

  it('offers a retry after a timeout', async () => {
    stubFailure('get', '/fleet', 'timeout');
    await renderWithProviders(<Subject />);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    stubBalance('5.00');
    fireEvent.press(retryButton);
    expect(await screen.findByText('5.00')).toBeVisible();
  });
});

describe('stored session', () => {
  it('is removed after a 401', async () => {
    stubRefusal('get', '/fleet', { status: 401, reason: 'Session ended.' });
    const { adapters } = await renderWithProviders(<Subject />);
    await screen.findByText('Signed out');
    expect(await adapters.secureStorage.getItem('session')).toBeNull();
  });

  it('is ignored when corrupt', async () => {
    const { adapters, restart } = await renderWithProviders(<Subject />, { role: null });
    await adapters.secureStorage.setItem('session', '{"token": "abc", "user": 7}');
    await restart();
    expect(await screen.findByText('Signed out')).toBeVisible();
  });
});

it('offers a restart after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(<FaultyScreen />);
  shouldThrow = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));
  expect(await screen.findByText('Recovered')).toBeVisible();
  consoleError.mockRestore();
});

it('hides the splash screen when the first screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(hideSplashScreen).mockClear();
  function FaultyScreen(): never {
    throw new Error('render failed');
  }
  await renderWithProviders(<FaultyScreen />);
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  consoleError.mockRestore();
});
