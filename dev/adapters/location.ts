import type { LocationAccess, LocationAdapter, PositionFix } from '@/types/adapters/location';

import { useSimulatedPosition } from '../simulator/simulatedPosition';

const PERMISSION_KEY = 'preview.locationPermission';

async function queryPermission(): Promise<PermissionState> {
  if (useSimulatedPosition.getState().fix) return 'granted';
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

async function getAccess(): Promise<LocationAccess> {
  if ((await queryPermission()) === 'granted') return 'granted';
  return localStorage.getItem(PERMISSION_KEY) === 'blocked' ? 'blocked' : 'denied';
}

async function requestAccess(): Promise<LocationAccess> {
  if ((await queryPermission()) === 'prompt') {
    // A browser shows its prompt only for a position request.
    await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 0 }),
    );
  }
  return getAccess();
}

function convertPosition({ coords }: GeolocationPosition): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    headingDegrees: Number.isFinite(coords.heading) ? coords.heading : null,
  };
}

export const location: LocationAdapter = {
  getAccess,
  requestAccess,
  watchPosition(_purpose, onFix) {
    let browserFix: PositionFix | null = null;
    const emitFix = () => {
      const fix = useSimulatedPosition.getState().fix ?? browserFix;
      if (fix) onFix(fix);
    };
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        browserFix = convertPosition(position);
        emitFix();
      },
      null,
      { maximumAge: Infinity },
    );
    const unsubscribe = useSimulatedPosition.subscribe(emitFix);
    emitFix();
    return () => {
      navigator.geolocation.clearWatch(watchId);
      unsubscribe();
    };
  },
  async openSettings() {
    window.alert('Allow location in the browser’s site settings, or use the GPS simulator.');
  },
};
