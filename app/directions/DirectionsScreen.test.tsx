import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { useVehicleStore } from '@/stores/vehicleStore';
import { useVoiceStore } from '@/stores/voiceStore';
import {
  getRequests,
  renderWithProviders,
  stubApi,
  stubFailure,
  stubPending,
  stubRefusal,
} from '@/testing';
import { createFakeLocation } from '@/testing/fakes/location';
import { createFakeMap } from '@/testing/fakes/map';
import {
  locatePoint,
  RECALCULATED_ROUTE,
  SAMPLE_DESTINATION,
  SAMPLE_ROUTE,
} from '@/testing/routes';
import type { LocationAccess } from '@/types/adapters/location';
import type { RouteStart } from '@/types/route';

import { DirectionsScreen } from './DirectionsScreen';

const TYPED_START = { label: '1120 Oak Street', ...locatePoint(0) };

async function renderDirections(
  options: { access?: LocationAccess; start?: RouteStart; isOnline?: boolean } = {},
) {
  const location = createFakeLocation({ access: options.access, fix: locatePoint(0) });
  const map = createFakeMap();
  const params = { destination: SAMPLE_DESTINATION, start: options.start };
  const { adapters, setOnline } = await renderWithProviders(
    <DirectionsScreen route={{ params }} />,
    {
      role: 'driver',
      isOnline: options.isOnline,
      adapters: { location, map },
    },
  );
  const moveTo = (east: number, north = 0, accuracyMeters = 10) =>
    act(async () => location.emitFix({ ...locatePoint(east, north), accuracyMeters }));
  return { ...adapters, map, moveTo, setOnline };
}

const getBanner = () => screen.getByTestId('maneuver-banner');
const getSteps = () => within(screen.getByLabelText('Steps'));
const pressControl = (name: string) =>
  act(async () => fireEvent.press(screen.getByLabelText(name)));

beforeEach(() => {
  useVehicleStore.setState(useVehicleStore.getInitialState());
  useVoiceStore.setState({ isMuted: false });
  stubApi('get', '/route', SAMPLE_ROUTE);
});

describe('guidance', () => {
  it('shows the route line, the next maneuver, the steps and the ETA', async () => {
    const { map } = await renderDirections();

    expect(map.getLastProps()?.route).toHaveLength(4);
    expect(getBanner()).toHaveTextContent('2.5 miTurn left onto Mill Road');
    expect(getSteps().getByText('Arrive at Longhaul Travel Center')).toBeOnTheScreen();
    expect(screen.getByTestId('trip-summary')).toHaveTextContent(/^5 min3.9 mi · ETA \d+:\d\d/);
  });

  it('advances the steps and the ETA with the position', async () => {
    const { moveTo } = await renderDirections();

    await moveTo(4000, 200);

    expect(getBanner()).toHaveTextContent('350 ftTurn right onto US 20');
    expect(screen.getByLabelText('Steps')).toHaveTextContent(
      'Turn right onto US 20in 350 ftArrive at Longhaul Travel Centerafter 1.2 mi',
    );
    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  it('previews a maneuver that closely follows the next one', async () => {
    await renderDirections();

    expect(screen.getByLabelText('Then: Turn right onto US 20.')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the arrival', async () => {
    const { moveTo, keepAwake } = await renderDirections();
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);

    await moveTo(5990, 300);

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it('continues while offline', async () => {
    const { moveTo, setOnline } = await renderDirections();

    await setOnline(false);
    await moveTo(4000, 200);

    expect(screen.getByText('Offline · Following the saved route')).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent(/Turn right onto US 20/);
  });
});

describe('camera', () => {
  it('follows the driver in the direction of travel', async () => {
    const { moveTo, map } = await renderDirections();

    await moveTo(500);

    expect(map.getLastCamera()).toMatchObject({
      kind: 'follow',
      headingDegrees: expect.closeTo(90),
    });
  });

  it('stops following after a pan', async () => {
    const { moveTo, map } = await renderDirections();
    await moveTo(500);
    const cameraBeforePan = map.getLastCamera();

    act(() => map.simulatePan());
    await moveTo(900);

    expect(map.getLastCamera()).toBe(cameraBeforePan);
  });

  it('follows again on Recenter', async () => {
    const { moveTo, map } = await renderDirections();
    act(() => map.simulatePan());
    await moveTo(900);

    await pressControl('Recenter');

    expect(map.getLastCamera()).toMatchObject({
      center: { lng: expect.closeTo(locatePoint(900).lng, 5) },
    });
  });
});

describe('voice', () => {
  it('speaks each announcement once', async () => {
    const { moveTo, speech } = await renderDirections();

    await moveTo(3200);
    await moveTo(3300);

    expect(jest.mocked(speech.speak).mock.calls).toEqual([
      ['Drive east on Oak Street now.'],
      ['In a half mile, Turn left onto Mill Road.'],
    ]);
  });

  it('is silent after Mute', async () => {
    const { moveTo, speech } = await renderDirections();

    await pressControl('Mute voice');
    await moveTo(3200);

    expect(speech.stop).toHaveBeenCalled();
    expect(speech.speak).toHaveBeenCalledTimes(1);
  });
});

describe('off the route', () => {
  it('replaces the steps with those of the new route', async () => {
    const { moveTo } = await renderDirections();
    stubApi('get', '/route', RECALCULATED_ROUTE);

    await moveTo(1000, -150);

    expect(getBanner()).toHaveTextContent(/Turn left onto Depot Road/);
  });

  it('says that it is recalculating', async () => {
    const { moveTo } = await renderDirections();
    stubPending('get', '/route');

    await moveTo(1000, -150);

    expect(screen.getByText('Recalculating')).toBeOnTheScreen();
  });

  it('shows the next maneuver when the driver returns during a recalculation', async () => {
    const { moveTo } = await renderDirections();
    stubPending('get', '/route');
    await moveTo(1000, -150);

    await moveTo(1200);

    expect(getBanner()).toHaveTextContent(/Turn left onto Mill Road/);
  });

  it('shows the accuracy banner and sends no request for a fix with 300 m accuracy', async () => {
    const { moveTo } = await renderDirections();

    await moveTo(1000, -150, 300);

    expect(screen.getByText('Weak location signal')).toBeOnTheScreen();
    expect(getRequests('get', '/route')).toHaveLength(1);
  });

  it('keeps the old route and its steps when the recalculation times out', async () => {
    const { moveTo, map } = await renderDirections();
    stubFailure('get', '/route', 'timeout');

    await moveTo(1000, -150);

    expect(getSteps().getByText('Turn left onto Mill Road')).toBeOnTheScreen();
    expect(map.getLastProps()?.route).toHaveLength(4);
  });

  it('offers a retry when the recalculation times out', async () => {
    const { moveTo } = await renderDirections();
    stubFailure('get', '/route', 'timeout');
    await moveTo(1000, -150);
    stubApi('get', '/route', RECALCULATED_ROUTE);

    await pressControl('Retry');

    expect(getBanner()).toHaveTextContent(/Turn left onto Depot Road/);
  });
});

describe('typed start address', () => {
  it('previews the route without location, voice or a wake lock', async () => {
    const { location, speech, keepAwake } = await renderDirections({ start: TYPED_START });

    expect(screen.getByLabelText('From 1120 Oak Street')).toBeOnTheScreen();
    expect(getSteps().getByText('Turn left onto Mill Road')).toBeOnTheScreen();
    expect(location.requestAccess).not.toHaveBeenCalled();
    expect(speech.speak).not.toHaveBeenCalled();
    expect(keepAwake.activate).not.toHaveBeenCalled();
  });

  it('switches to live guidance', async () => {
    await renderDirections({ start: TYPED_START });

    await pressControl('Use my location');

    expect(getBanner()).toHaveTextContent(/Turn left onto Mill Road/);
  });

  it('returns to the preview when location is refused', async () => {
    await renderDirections({ start: TYPED_START, access: 'denied' });

    await pressControl('Use my location');
    await pressControl('Back');

    expect(getSteps().getByText('Turn left onto Mill Road')).toBeOnTheScreen();
  });
});

describe('without a route', () => {
  it('requests no route when location is blocked, and opens Settings', async () => {
    const { location } = await renderDirections({ access: 'blocked' });

    await pressControl('Open Settings');

    expect(location.openSettings).toHaveBeenCalled();
    expect(getRequests('get', '/route')).toHaveLength(0);
  });

  it('shows the direct distance and no line outside the road data', async () => {
    const reason = 'This destination is outside the area where we have road data.';
    stubRefusal('get', '/route', { status: 422, code: 'outside_road_data', reason });

    const { map } = await renderDirections();

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByText('Direct distance')).toBeOnTheScreen();
    expect(screen.getByText('3.7 mi')).toBeOnTheScreen();
    expect(map.getLastProps()?.route).toBeUndefined();
  });

  it('routes a car after the default truck has no route', async () => {
    stubRefusal('get', '/route', { status: 422, code: 'no_truck_route', reason: 'Too tall.' });
    await renderDirections();
    expect(screen.getByText('No route for this truck')).toBeOnTheScreen();
    stubApi('get', '/route', SAMPLE_ROUTE);

    await pressControl('Vehicle: 13 ft 6 in · 80,000 lb');
    fireEvent.press(await screen.findByText('Car or van'));
    await pressControl('Save vehicle');

    const requests = getRequests('get', '/route');
    expect(requests.map(({ query }) => [query.heightFeet, query.weightPounds])).toEqual([
      [13.5, 80_000],
      [undefined, undefined],
    ]);
    expect(getBanner()).toBeOnTheScreen();
  });

  it('offers a retry after a timeout', async () => {
    stubFailure('get', '/route', 'timeout');
    await renderDirections();
    stubApi('get', '/route', SAMPLE_ROUTE);

    await pressControl('Try again');

    expect(getBanner()).toBeOnTheScreen();
  });

  it('loads the route when the connection returns', async () => {
    stubFailure('get', '/route', 'network');
    const { setOnline } = await renderDirections({ isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    stubApi('get', '/route', SAMPLE_ROUTE);

    await setOnline(true);

    expect(getBanner()).toBeOnTheScreen();
  });
});
