import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type {
  LocationAccess,
  LocationAdapter,
  LocationPurpose,
  PositionFix,
} from '@/types/adapters/location';

/** Below this speed the reported course is noise. */
const MIN_HEADING_METERS_PER_SECOND = 1.5;
const UNKNOWN_ACCURACY_METERS = 1000;

const WATCH_OPTIONS: Record<LocationPurpose, Location.LocationOptions> = {
  search: { accuracy: Location.Accuracy.High, timeInterval: 5000, distanceInterval: 0 },
  navigation: {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  },
};

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while the services are off, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (!permission.granted) return permission.canAskAgain ? 'denied' : 'blocked';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function convertLocation({ coords }: Location.LocationObject): PositionFix {
  const { heading, speed } = coords;
  // iOS reports an invalid course as -1, and Android as 0.
  const hasHeading =
    heading !== null && heading >= 0 && (speed ?? 0) >= MIN_HEADING_METERS_PER_SECOND;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? UNKNOWN_ACCURACY_METERS,
    headingDegrees: hasHeading ? heading : null,
  };
}

export const location: LocationAdapter = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
  watchPosition(purpose, onFix) {
    // A watch that fails to start delivers no fix, which the caller's timeout reports.
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS[purpose], (update) =>
      onFix(convertLocation(update)),
    ).catch(() => null);
    return () => void subscription.then((active) => active?.remove());
  },
  async openSettings() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
  },
};
