import { useEffect, useMemo, useState } from 'react';

import { type DevicePosition, useDevicePosition } from '@/hooks/location/useDevicePosition';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  endGuidance,
  retryRoute,
  startGuidance,
  updatePosition,
  useGuidanceStore,
} from '@/stores/guidanceStore';
import { useVehicleQuery } from '@/stores/vehicleStore';
import type { PositionFix } from '@/types/adapters/location';
import type { Coordinate } from '@/types/geo';
import { RECALCULATION_COOLDOWN_MS } from '@/utils/recalculationPolicy';
import {
  INITIAL_PROGRESS,
  type MeasuredRoute,
  type RouteProgress,
  type RouteSummary,
  summarizeProgress,
} from '@/utils/routeProgress';

export interface ActiveRoute {
  route: MeasuredRoute;
  progress: RouteProgress;
  summary: RouteSummary;
  arrivalMs: number;
}

export interface Guidance {
  position: DevicePosition;
  /** Null until the first route for the current vehicle has loaded. */
  active: ActiveRoute | null;
  isRequestPending: boolean;
  /** The failure of the latest route request, or null. */
  error: unknown;
  retry: () => void;
}

/** Follows the device to `destination`. With a typed `start`, it only previews the route. */
export function useGuidance(destination: Coordinate, start: Coordinate | undefined): Guidance {
  const position = useDevicePosition('navigation', !start);
  const vehicleQuery = useVehicleQuery();
  const isOnline = useIsOnline();
  const nowMs = useClock();
  const { route, progress: liveProgress, request } = useGuidanceStore();
  const startFix = useMemo<PositionFix | undefined>(
    () => start && { ...start, accuracyMeters: 0, headingDegrees: null },
    [start],
  );
  const fix = startFix ?? position.fix;

  useEffect(() => {
    startGuidance(destination, vehicleQuery);
    return endGuidance;
  }, [destination, vehicleQuery, start]);

  // The clock repeats the latest fix, so that a recalculation deferred by the cooldown still runs.
  useEffect(() => {
    if (fix) updatePosition(fix);
  }, [fix, destination, vehicleQuery, nowMs]);

  useEffect(() => {
    if (isOnline) retryRoute();
  }, [isOnline]);

  const progress = start ? INITIAL_PROGRESS : liveProgress;
  const active = useMemo(() => {
    if (!route) return null;
    const summary = summarizeProgress(route, progress);
    return { route, progress, summary, arrivalMs: nowMs + summary.remainingSeconds * 1000 };
  }, [route, progress, nowMs]);

  return {
    position,
    active,
    isRequestPending: request.status === 'pending',
    error: request.status === 'failed' ? request.error : null,
    retry: retryRoute,
  };
}

function useClock(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), RECALCULATION_COOLDOWN_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
