import { useGuidanceStore } from '@/stores/guidanceStore';
import type { Coordinate } from '@/types/geo';
import { METERS_PER_MILE, offsetCoordinate } from '@/utils/geo';
import { advanceProgress, locateOnRoute } from '@/utils/routeProgress';

import { scaleRenderedText, setFontScale } from './fontScale';
import { useSimulatedPosition } from './simulatedPosition';
import type { Simulator } from './types';

const TICK_MS = 500;
const ACCURACY_METERS = 8;
const MS_PER_HOUR = 3_600_000;

let driveTimer: ReturnType<typeof setInterval> | undefined;

function reportPosition({ lat, lng }: Coordinate, headingDegrees: number | null): void {
  const wasSimulating = useSimulatedPosition.getState().fix !== null;
  useSimulatedPosition.setState({
    fix: { lat, lng, headingDegrees, accuracyMeters: ACCURACY_METERS },
  });
  // The app checks its location access again when it returns to the foreground.
  if (!wasSimulating) document.dispatchEvent(new Event('visibilitychange'));
}

function stop(): void {
  clearInterval(driveTimer);
}

function moveAlongRoute(traveledMeters: number): void {
  const { route } = useGuidanceStore.getState();
  if (!route) return;
  const { coordinate, headingDegrees } = locateOnRoute(route, traveledMeters);
  reportPosition(coordinate, headingDegrees);
}

export const simulator: Simulator = {
  stop,
  setFontScale,
  scaleRenderedText,
  setPosition(coordinate) {
    stop();
    reportPosition(coordinate, null);
  },
  drive(milesPerHour) {
    stop();
    const tickMeters = (milesPerHour * METERS_PER_MILE * TICK_MS) / MS_PER_HOUR;
    driveTimer = setInterval(() => {
      const { trip, progress } = useGuidanceStore.getState();
      if (trip) moveAlongRoute(progress.traveledMeters + tickMeters);
      else stop();
    }, TICK_MS);
  },
  approachManeuver(meters) {
    stop();
    const { route, progress } = useGuidanceStore.getState();
    const step = route?.steps.find(({ endMeters }) => endMeters - meters > progress.traveledMeters);
    if (step) moveAlongRoute(step.endMeters - meters);
  },
  leaveRoute(meters) {
    stop();
    const { route, progress } = useGuidanceStore.getState();
    if (!route) return;
    const { coordinate, headingDegrees } = locateOnRoute(route, progress.traveledMeters);
    const radians = (headingDegrees * Math.PI) / 180;
    const moveRight = (distance: number) =>
      offsetCoordinate(coordinate, distance * Math.cos(radians), -distance * Math.sin(radians));
    const isRightClear = advanceProgress(route, progress, moveRight(meters)).isOffRoute;
    reportPosition(moveRight(isRightClear ? meters : -meters), null);
  },
};
