import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/stores/sessionStore';
import { useTripStore } from '@/stores/tripStore';
import { getRequests, pressButton, renderApp, stubApi, stubFailure } from '@/testing';
import { createFakeLocation } from '@/testing/fakes/location';
import { buildPlace, buildStation, POSITION, stubStations } from '@/testing/stations';
import { waitForStoredText } from '@/testing/storage';
import type { Place } from '@/types/finder';

const BRIARWOOD = buildPlace('Briarwood');

function stubPlaces(...items: Place[]) {
  stubApi('get', '/geocode', { items, nextCursor: null });
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function openSearch(buttonName: string | RegExp, access: 'granted' | 'denied' = 'granted') {
  const location = createFakeLocation({ access, fix: POSITION });
  const app = await renderApp({ role: 'driver', adapters: { location } });
  if (access === 'granted') await screen.findByText('Northway Fuel');
  await pressButton(buttonName);
  await screen.findByRole('searchbox');
  return app;
}

async function chooseBriarwood() {
  typeText('bri');
  await pressButton(BRIARWOOD.label);
}

// The list and the sheets update from timers, which `findBy` runs inside `act` when they are fake.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  stubStations(buildStation());
  stubPlaces(BRIARWOOD);
});

afterEach(() => jest.useRealTimers());

it('reruns the Finder around the chosen destination', async () => {
  await openSearch('Search a destination');

  await chooseBriarwood();

  await screen.findByRole('button', { name: 'Destination: Briarwood, IA' });
  expect(getRequests('get', '/stations').at(-1)?.query.lat).toBe(BRIARWOOD.lat);
});

it('sends one request for quickly typed text, biased to the origin', async () => {
  await openSearch('Search a destination');

  ['b', 'br', ' bri '].forEach(typeText);

  await screen.findByText('Briarwood');
  expect(getRequests('get', '/geocode').map(({ query }) => query)).toEqual([
    { q: 'bri', ...POSITION },
  ]);
});

it('discards a slow response for an earlier text', async () => {
  let resolveEarlier = () => {};
  stubApi('get', '/geocode', async ({ query }) => {
    if (query.q === 'bri') return { items: [BRIARWOOD], nextCursor: null };
    await new Promise<void>((resolve) => (resolveEarlier = resolve));
    return { items: [buildPlace('Bayfield')], nextCursor: null };
  });
  await openSearch('Search a destination');
  typeText('b');
  await waitFor(() => expect(getRequests('get', '/geocode')).toHaveLength(1));
  typeText('bri');
  await screen.findByText('Briarwood');

  await act(async () => resolveEarlier());

  expect(screen.getByText('Briarwood')).toBeOnTheScreen();
  expect(screen.queryByText('Bayfield')).toBeNull();
});

it('does not submit a result of an earlier text', async () => {
  await openSearch('Search a destination');
  typeText('bri');
  await screen.findByText('Briarwood');

  typeText('corvin');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(useTripStore.getState().destination).toBeNull();
});

it('says when nothing matches', async () => {
  stubPlaces();
  await openSearch('Search a destination');

  typeText('zzz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  stubFailure('get', '/geocode', 'timeout');
  await openSearch('Search a destination');

  typeText('bri');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('replaces earlier results with the offline state', async () => {
  const { setOnline } = await openSearch('Search a destination');
  typeText('bri');
  await screen.findByText('Briarwood');
  await setOnline(false);

  typeText('corvin');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('starts the Finder at a typed address when permission is denied', async () => {
  await openSearch('Enter a start address', 'denied');

  await chooseBriarwood();

  expect(await screen.findByText('Northway Fuel')).toBeOnTheScreen();
  expect(getRequests('get', '/stations').map(({ query }) => query.lat)).toEqual([BRIARWOOD.lat]);
});

it('returns from a typed start to the position', async () => {
  await openSearch(/Change start/);
  await chooseBriarwood();
  await pressButton(/^Briarwood.*Change start/);

  fireEvent.press(await screen.findByText('Use my location'));

  expect(await screen.findByText('Your location')).toBeOnTheScreen();
});

it('forgets the destination at sign-out', async () => {
  await openSearch('Search a destination');
  await chooseBriarwood();

  await act(async () => signOut());

  expect(useTripStore.getState().destination).toBeNull();
});

describe('recent places', () => {
  async function chooseAndReopen() {
    await chooseBriarwood();
    await pressButton('Destination: Briarwood, IA');
    await screen.findByText('Recent');
  }

  it('lists a place once, however often it was chosen', async () => {
    await openSearch('Search a destination');
    await chooseAndReopen();

    await chooseAndReopen();

    expect(screen.getAllByRole('button', { name: BRIARWOOD.label })).toHaveLength(1);
  });

  it('lists them after a restart', async () => {
    const { restart } = await openSearch('Search a destination');
    await chooseBriarwood();
    await waitForStoredText('recentPlaces');
    await restart();

    await pressButton('Search a destination');

    expect(await screen.findByRole('button', { name: BRIARWOOD.label })).toBeOnTheScreen();
  });

  it('removes them on Clear', async () => {
    await openSearch('Search a destination');
    await chooseAndReopen();

    await pressButton('Clear');

    expect(await screen.findByText(/^Type a street address/)).toBeOnTheScreen();
  });
});
