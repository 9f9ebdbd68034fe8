import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

function stubPermission(fields: object, hasServices = true) {
  const permission = { granted: true, ...fields } as Location.LocationPermissionResponse;
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(hasServices);
}

function watchOneFix(fields: Partial<Location.LocationObjectCoords>) {
  const coords = { latitude: 42, longitude: -93, accuracy: 5, ...fields };
  mockedLocation.watchPositionAsync.mockImplementation(async (_options, callback) => {
    callback({ coords } as Location.LocationObject);
    return { remove: jest.fn() };
  });
  return new Promise((resolve) => location.watchPosition('navigation', resolve));
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', { ios: { accuracy: 'full' } }, true],
  ['approximate', { ios: { accuracy: 'reduced' } }, true],
  ['approximate', { android: { accuracy: 'coarse' } }, true],
  ['denied', { granted: false, canAskAgain: true }, true],
  ['blocked', { granted: false, canAskAgain: false }, true],
  ['servicesOff', { granted: false, canAskAgain: false }, false],
])('reports %s for %j', async (expected, permission, hasServices) => {
  stubPermission(permission, hasServices);

  expect(await location.requestAccess()).toBe(expected);
});

it('reads the access without prompting', async () => {
  stubPermission({});

  expect(await location.getAccess()).toBe('granted');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [{ heading: 90, speed: 20 }, 90],
  [{ heading: -1, speed: 20 }, null],
  [{ heading: 0, speed: 0 }, null],
])('reads %j as heading %s', async (fields, headingDegrees) => {
  expect(await watchOneFix(fields)).toEqual({
    lat: 42,
    lng: -93,
    accuracyMeters: 5,
    headingDegrees,
  });
});

it('stops a watch that is cancelled before it has started', async () => {
  const remove = jest.fn();
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove });

  location.watchPosition('search', jest.fn())();
  await new Promise(setImmediate);

  expect(remove).toHaveBeenCalled();
});

it('opens the settings page that turns location services on', async () => {
  stubPermission({}, false);
  const expectedMethod = jest
    .spyOn(Linking, Platform.OS === 'android' ? 'sendIntent' : 'openSettings')
    .mockResolvedValue();

  await location.openSettings();

  expect(expectedMethod).toHaveBeenCalled();
});
