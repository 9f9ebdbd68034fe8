import Slider from '@react-native-community/slider';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import * as stationList from '@/components/finder/StationList';
import * as skeleton from '@/components/ui/Skeleton';
import { setStart } from '@/stores/tripStore';
import { buildUser, getRequests, pressButton, stubApi, stubFailure, stubPending } from '@/testing';
import { createFakeLocation } from '@/testing/fakes/location';
import { getLastStationQuery, renderFinder } from '@/testing/finder';
import { buildPlace, buildPrice, buildStation, POSITION, stubStations } from '@/testing/stations';
import { waitForStoredText } from '@/testing/storage';

// The list and the sheets update from timers, which `findBy` runs inside `act` when they are fake.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  stubStations(buildStation());
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('results', () => {
  it('searches for diesel within 10 mi of the position', async () => {
    await renderFinder();

    await screen.findByText('Northway Fuel');
    expect(getLastStationQuery()).toEqual({ ...POSITION, fuel: 'diesel', radiusMiles: 10 });
  });

  it('starts with an allowed fuel when the fleet excludes diesel', async () => {
    const user = buildUser({ role: 'driver' });
    user.fleet!.allowedFuels = ['regular'];

    await renderFinder({ user });

    await waitFor(() => expect(getLastStationQuery()?.fuel).toBe('regular'));
  });

  it('shows the posted price, discount and net price of a station', async () => {
    await renderFinder();

    const card = within(await screen.findByTestId('station-card'));
    for (const text of ['$3.459 posted', '$0.060 off', '$3.399', 'Cheapest']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows no amount for a station with no price', async () => {
    stubStations(buildStation({ price: null }));
    await renderFinder();

    const card = await screen.findByTestId('station-card');
    expect(card).toHaveTextContent(/No price/);
    expect(card).not.toHaveTextContent(/\$|Cheapest/);
  });

  it('marks a closed station', async () => {
    stubStations(buildStation({ isOpen: false }));
    await renderFinder();

    expect(await screen.findByTestId('station-card')).toHaveTextContent(/Closed/);
  });

  it('marks an outdated price', async () => {
    stubStations(buildStation({ price: buildPrice({ isOutdated: true }) }));
    await renderFinder();

    expect(await screen.findByTestId('station-card')).toHaveTextContent(/May be outdated/);
  });

  it('marks the nearer of two stations with the same net price as the cheapest', async () => {
    const price = buildPrice({ posted: '3.499', discount: '0.100' });
    stubStations(
      buildStation({ name: 'Near', distanceMiles: 2, price }),
      buildStation({ name: 'Far', distanceMiles: 5 }),
    );
    await renderFinder();

    expect(await screen.findByRole('button', { name: /, Cheapest,/ })).toHaveTextContent(/Near/);
  });

  it('opens station detail from a map pin', async () => {
    await renderFinder();

    fireEvent.press(await screen.findByLabelText('Map pin, Northway Fuel, $3.399'));

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000 stations', async () => {
    stubStations(
      ...Array.from({ length: 1000 }, (_, index) => buildStation({ name: `S ${index}` })),
    );
    await renderFinder();

    await screen.findByText('S 0');
    expect(screen.getAllByTestId('station-card').length).toBeLessThan(30);
  });

  it('loads the next page at the end of the list', async () => {
    stubApi('get', '/stations', ({ query }) => ({
      items: [buildStation({ name: query.cursor ? 'Second page' : 'First page' })],
      nextCursor: query.cursor ? null : 'cursor-1',
      totalCount: 2,
    }));
    await renderFinder();
    await screen.findByText('First page');

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    stubPending('get', '/stations');
    await renderFinder();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry after a timeout', async () => {
    stubFailure('get', '/stations', 'timeout');
    await renderFinder();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    stubStations(buildStation());
    fireEvent.press(retryButton);

    expect(await screen.findByText('Northway Fuel')).toBeOnTheScreen();
  });

  it('offers a wider radius when there is no station', async () => {
    stubStations();
    await renderFinder();

    await pressButton('Search within 25 mi');

    expect(await screen.findByText('No stations within 25 mi')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('never shows the previous fuel’s prices while the next search loads', async () => {
    await renderFinder();
    await screen.findByText('Northway Fuel');
    stubPending('get', '/stations');

    fireEvent.press(screen.getByRole('radio', { name: 'Premium' }));

    await waitFor(() => expect(getLastStationQuery()?.fuel).toBe('premium'));
    expect(screen.queryByText('Northway Fuel')).toBeNull();
  });

  it('sends the checked amenities', async () => {
    await renderFinder();
    await pressButton('Filters');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Showers' }));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'DEF' }));

    await waitFor(() => expect(getLastStationQuery()?.amenities).toBe('def,showers'));
  });

  it('sends the radius when the slider is released', async () => {
    await renderFinder();
    await pressButton('Filters');
    await screen.findByText('Search radius');

    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 35);

    await waitFor(() => expect(getLastStationQuery()?.radiusMiles).toBe(35));
  });

  it.each([
    [0, 'No stations match'],
    [2, 'Show 2 stations'],
  ])('labels the sheet’s button for stationCount=%d', async (stationCount, expectedLabel) => {
    stubStations(...['A', 'B'].slice(0, stationCount).map((name) => buildStation({ name })));
    await renderFinder();

    await pressButton('Filters');

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('shows the accuracy, with no banner at 200 m', async () => {
    await renderFinder({
      location: createFakeLocation({ fix: { ...POSITION, accuracyMeters: 200 } }),
    });

    expect(await screen.findByText('Accurate to 0.1 mi')).toBeOnTheScreen();
    expect(screen.queryByText('Low location accuracy')).toBeNull();
  });

  it('shows a banner when the accuracy is worse than 200 m', async () => {
    await renderFinder({
      location: createFakeLocation({ fix: { ...POSITION, accuracyMeters: 201 } }),
    });

    expect(await screen.findByText('Low location accuracy')).toBeOnTheScreen();
  });

  it('does not re-render the list on a position update', async () => {
    const listSpy = jest.spyOn(stationList, 'StationList');
    const { location } = await renderFinder();
    await screen.findByText('Northway Fuel');
    expect(listSpy).toHaveBeenCalled();
    listSpy.mockClear();

    act(() => location.emitFix({ ...POSITION, lat: POSITION.lat + 0.001, accuracyMeters: 30 }));

    expect(screen.getByText('Accurate to 100 ft')).toBeOnTheScreen();
    expect(listSpy).not.toHaveBeenCalled();
  });

  it('searches again after a long move, and keeps the list meanwhile', async () => {
    const { location } = await renderFinder();
    await screen.findByText('Northway Fuel');
    stubPending('get', '/stations');

    act(() => location.emitFix({ ...POSITION, lat: 42 }));

    await waitFor(() => expect(getLastStationQuery()?.lat).toBe(42));
    expect(screen.getByText('Northway Fuel')).toBeOnTheScreen();
  });

  it('asks for a start address when permission is denied, and searches nowhere', async () => {
    await renderFinder({ location: createFakeLocation({ access: 'denied' }) });

    expect(await screen.findByRole('button', { name: 'Enter a start address' })).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
    expect(getRequests('get', '/stations')).toEqual([]);
  });

  it('opens the settings when permission is blocked', async () => {
    const { location } = await renderFinder({
      location: createFakeLocation({ access: 'blocked' }),
    });

    await pressButton('Open Settings');

    expect(location.openSettings).toHaveBeenCalled();
  });
});

describe('position timeout', () => {
  // The skeleton's endless animation would run a frame for each millisecond of fake time.
  beforeEach(() => void jest.spyOn(skeleton, 'SkeletonList').mockReturnValue(null));

  it('asks for a start address after 10 s without a fix', async () => {
    await renderFinder({ location: createFakeLocation() });

    act(() => jest.advanceTimersByTime(9_900));
    expect(screen.queryByText('Where are you starting?')).toBeNull();
    act(() => jest.advanceTimersByTime(100));
    expect(screen.getByText('Where are you starting?')).toBeOnTheScreen();
  });

  it('keeps a typed start when a fix arrives at 12 s', async () => {
    const start = buildPlace('Corvin');
    const { location } = await renderFinder({ location: createFakeLocation() });
    act(() => jest.advanceTimersByTime(11_000));
    act(() => setStart(start));

    act(() => jest.advanceTimersByTime(1_000));
    await act(async () => location.emitFix(POSITION));

    expect(screen.getByText('Corvin')).toBeOnTheScreen();
    expect(getRequests('get', '/stations').map(({ query }) => query.lat)).toEqual([start.lat]);
  });
});

describe('stored list', () => {
  it('is shown with its time on a cold start with no network and no position', async () => {
    const { restart, setOnline, location } = await renderFinder();
    await waitForStoredText('Northway Fuel');
    location.setAccess('denied');
    await setOnline(false);

    await restart();

    expect(await screen.findByText('Northway Fuel')).toBeOnTheScreen();
    expect(screen.getByText(/Offline · Showing data from .*\d:\d\d/)).toBeOnTheScreen();
  });

  it('is shown on a cold start before any response', async () => {
    const { restart, location } = await renderFinder();
    await waitForStoredText('Northway Fuel');
    stubPending('get', '/stations');
    act(() => location.emitFix({ ...POSITION, lat: 42 }));

    await restart();

    expect(await screen.findByText('Northway Fuel')).toBeOnTheScreen();
    expect(screen.getByText(/Updating…/)).toBeOnTheScreen();
  });

  it('does not replace the start address prompt while online', async () => {
    const { restart, location } = await renderFinder();
    await waitForStoredText('Northway Fuel');
    location.setAccess('denied');

    await restart();

    expect(await screen.findByText('Where are you starting?')).toBeOnTheScreen();
  });

  it('names its own fuel when the filter changes offline', async () => {
    const { setOnline } = await renderFinder();
    await screen.findByText('Northway Fuel');
    await setOnline(false);

    fireEvent.press(screen.getByRole('radio', { name: 'Regular' }));

    expect(await screen.findByText('Last search: Diesel near where you were')).toBeOnTheScreen();
  });
});
