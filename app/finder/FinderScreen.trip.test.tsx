import { encode } from '@mapbox/polyline';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateFinderPreferences } from '@/stores/finderPreferencesStore';
import { setDestination } from '@/stores/tripStore';
import { pressButton, stubApi, stubPending, stubRefusal } from '@/testing';
import type { FakeLocation } from '@/testing/fakes/location';
import { getLastStationQuery, renderFinder } from '@/testing/finder';
import { buildPlace, buildStation, POSITION, stubStations } from '@/testing/stations';
import { calculateBounds, surroundEndpoints } from '@/utils/mapBounds';

const DESTINATION = buildPlace('Briarwood');
const DETOUR = { miles: 2, minutes: 4, isDirect: false };
const DEFAULT_TRUCK = { heightFeet: 13.5, weightPounds: 80_000 };

async function renderResults(options?: { zoom: number }) {
  const app = await renderFinder(options);
  await screen.findByText('Northway Fuel');
  return app;
}

async function submitFillUp(gallons: string, mpg: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Total cost' }));
  fireEvent.changeText(await screen.findByLabelText('Gallons you buy'), gallons);
  fireEvent.changeText(screen.getByLabelText('Miles per gallon'), mpg);
  fireEvent.press(screen.getByRole('button', { name: 'Sort by total cost' }));
}

// The list and the sheets update from timers, which `findBy` runs inside `act` when they are fake.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  stubStations(buildStation());
});

afterEach(() => jest.useRealTimers());

describe('destination', () => {
  it('lists its stations with the road distance for the truck', async () => {
    await renderResults();
    stubStations(
      buildStation({ tripDistance: { miles: 46.8, durationSeconds: 3900, isDirect: false } }),
    );

    act(() => setDestination(DESTINATION));

    expect(await screen.findByText(/^46.8 mi by road · 1 hr 5 min/)).toBeOnTheScreen();
    expect(getLastStationQuery()).toMatchObject({
      lat: DESTINATION.lat,
      from: '41.95,-93.2',
      ...DEFAULT_TRUCK,
    });
  });

  it('labels direct distances outside the road data', async () => {
    await renderResults();
    stubStations(
      buildStation({ tripDistance: { miles: 33.4, durationSeconds: null, isDirect: true } }),
    );

    act(() => setDestination(DESTINATION));

    expect(await screen.findByText(/^33.4 mi direct/)).toBeOnTheScreen();
    expect(screen.getByText('Outside our road map')).toBeOnTheScreen();
  });

  it('is cleared by its button', async () => {
    await renderResults();
    act(() => setDestination(DESTINATION));

    await pressButton('Clear destination');

    expect(await screen.findByRole('button', { name: 'Search a destination' })).toBeOnTheScreen();
  });
});

describe('total cost', () => {
  it('shows the total, the detour and the saving for the typed fill-up', async () => {
    await renderResults();
    stubStations(
      buildStation({ totalCost: '70.68', detour: DETOUR, savingAgainstNearest: '4.20' }),
    );

    await submitFillUp(' 20 ', '6,5');

    expect(await screen.findByText('$70.68')).toBeOnTheScreen();
    expect(screen.getByText('Saves $4.20 against the nearest')).toBeOnTheScreen();
    expect(screen.getByText('4 min detour (2.0 mi)')).toBeOnTheScreen();
    expect(getLastStationQuery()).toMatchObject({ sort: 'totalCost', gallons: 20, mpg: 6.5 });
  });

  it.each(['', '0', '1,000', 'ten'])('refuses mpg=%j inline', async (mpg) => {
    await renderResults();

    await submitFillUp('20', mpg);

    expect(await screen.findByText(/Enter a number from 1 to 100/)).toBeOnTheScreen();
    expect(getLastStationQuery()?.sort).toBeUndefined();
  });

  it('does not ask again for a saved fill-up', async () => {
    await renderResults();
    act(() => updateFinderPreferences({ fillUp: { gallons: 100, mpg: 7 } }));

    fireEvent.press(screen.getByRole('radio', { name: 'Total cost' }));

    await waitFor(() => expect(getLastStationQuery()).toMatchObject({ gallons: 100, mpg: 7 }));
    expect(screen.queryByLabelText('Gallons you buy')).toBeNull();
  });
});

describe('along the route', () => {
  async function selectAlongRoute() {
    act(() => setDestination(DESTINATION));
    fireEvent.press(await screen.findByRole('tab', { name: 'Along the route' }));
  }

  function stubAlongRoute(searchedMiles: number) {
    const shape = [POSITION, DESTINATION].map(({ lat, lng }): [number, number] => [lat, lng]);
    stubApi('get', '/stations/along-route', {
      items: [{ ...buildStation(), milesAhead: 10, detour: DETOUR }],
      polyline: encode(shape, 6),
      routeDistanceMiles: 800,
      searchedMiles,
    });
  }

  it('draws the route and lists miles ahead, detour and net price', async () => {
    stubAlongRoute(800);
    const { map } = await renderResults();

    await selectAlongRoute();

    await screen.findByText(/10.0 mi ahead/);
    expect(screen.getByTestId('station-card')).toHaveTextContent(/\$3\.399.*4 min detour/);
    expect(map.getLastProps()?.route).toHaveLength(2);
  });

  it('says how much of a long route was searched', async () => {
    stubAlongRoute(300);
    await renderResults();

    await selectAlongRoute();

    expect(await screen.findByText('in the next 300 mi')).toBeOnTheScreen();
  });

  it('does not count the radius as an active filter', async () => {
    stubAlongRoute(800);
    await renderResults();
    act(() => updateFinderPreferences({ radiusMiles: 25 }));

    await selectAlongRoute();

    expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });

  it('frames both ends of the trip while there is no route', async () => {
    stubPending('get', '/stations/along-route');
    const { map } = await renderResults();

    await selectAlongRoute();

    expect(map.getLastCamera()).toEqual({
      kind: 'fit',
      bounds: calculateBounds(surroundEndpoints(POSITION, DESTINATION)),
    });
  });

  it('shows the reason when there is no route', async () => {
    const reason = 'No route fits this truck.';
    stubRefusal('get', '/stations/along-route', { status: 422, code: 'no_truck_route', reason });
    await renderResults();

    await selectAlongRoute();

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  async function moveDevice(location: FakeLocation) {
    stubStations(buildStation({ name: 'Summit', lat: 43 }));
    act(() => location.emitFix({ ...POSITION, lat: 43 }));
    await screen.findByText('Summit');
  }

  it('stays where the user panned it when new results arrive', async () => {
    const { map, location } = await renderResults();
    act(() => map.simulatePan());
    const pannedCamera = map.getLastCamera();

    await moveDevice(location);

    expect(map.getLastCamera()).toBe(pannedCamera);
  });

  it('stays on a pressed cluster when new results arrive', async () => {
    stubStations(buildStation(), buildStation({ name: 'Harbor', lat: 41.971 }));
    const { map, location } = await renderResults({ zoom: 10 });
    fireEvent.press(screen.getByLabelText(/and 1 more$/));
    const clusterCamera = map.getLastCamera();

    await moveDevice(location);

    expect(map.getLastCamera()).toBe(clusterCamera);
  });

  it('fits the current results on Recenter', async () => {
    const { map, location } = await renderResults();
    act(() => map.simulatePan());
    await moveDevice(location);

    await pressButton('Recenter');

    expect(map.getLastCamera()).toMatchObject({ bounds: { north: expect.closeTo(43, 2) } });
  });
});
