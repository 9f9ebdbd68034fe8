import { create } from 'zustand';

import { fetchRoute } from '@/services/routesApi';
import type { PositionFix } from '@/types/adapters/location';
import type { Coordinate } from '@/types/geo';
import type { VehicleQuery } from '@/types/route';
import { isAccuracyPoor } from '@/utils/accuracy';
import { shouldRecalculate } from '@/utils/recalculationPolicy';
import {
  advanceProgress,
  INITIAL_PROGRESS,
  type MeasuredRoute,
  measureRoute,
  type RouteProgress,
  summarizeProgress,
} from '@/utils/routeProgress';

interface Trip {
  destination: Coordinate;
  vehicleQuery: VehicleQuery;
  abortController: AbortController;
}

type RouteRequest = { status: 'idle' | 'pending' } | { status: 'failed'; error: unknown };

interface GuidanceState {
  trip: Trip | null;
  fix: PositionFix | null;
  /** Kept while a recalculation is pending, and when it fails. */
  route: MeasuredRoute | null;
  progress: RouteProgress;
  request: RouteRequest;
  lastOrigin: Coordinate | null;
  lastRecalculationMs: number | null;
}

export const useGuidanceStore = create<GuidanceState>(() => ({
  trip: null,
  fix: null,
  route: null,
  progress: INITIAL_PROGRESS,
  request: { status: 'idle' },
  lastOrigin: null,
  lastRecalculationMs: null,
}));

const { getState, getInitialState, setState } = useGuidanceStore;

/** The first position update after this call requests the route. */
export function startGuidance(destination: Coordinate, vehicleQuery: VehicleQuery): void {
  endGuidance();
  setState({ trip: { destination, vehicleQuery, abortController: new AbortController() } });
}

export function endGuidance(): void {
  getState().trip?.abortController.abort();
  setState(getInitialState());
}

export function updatePosition(fix: PositionFix): void {
  const { route, progress, request, lastOrigin, lastRecalculationMs } = getState();
  setState({ fix });
  if (!lastOrigin) return void requestRoute();
  if (!route || summarizeProgress(route, progress).hasArrived) return;

  const nextProgress = applyFix(route, progress, fix);
  setState({ progress: nextProgress });
  if (!nextProgress.isOffRoute && request.status === 'failed') {
    setState({ request: { status: 'idle' } });
  }
  const input = {
    fix,
    isOffRoute: nextProgress.isOffRoute,
    isRequestInFlight: request.status === 'pending',
    lastOrigin,
    lastRecalculationMs,
    nowMs: Date.now(),
  };
  if (shouldRecalculate(input)) void requestRoute();
}

export function retryRoute(): void {
  if (getState().request.status === 'failed') void requestRoute();
}

async function requestRoute(): Promise<void> {
  const { trip, fix, route: previousRoute } = getState();
  if (!trip || !fix) return;
  const { signal } = trip.abortController;
  setState({
    request: { status: 'pending' },
    lastOrigin: fix,
    lastRecalculationMs: previousRoute && Date.now(),
  });
  try {
    const route = measureRoute(await fetchRoute(fix, trip.destination, trip.vehicleQuery, signal));
    const progress = applyFix(route, INITIAL_PROGRESS, getState().fix ?? fix);
    if (!signal.aborted) setState({ route, progress, request: { status: 'idle' } });
  } catch (error) {
    if (!signal.aborted) setState({ request: { status: 'failed', error } });
  }
}

/** A fix with poor accuracy could skip steps, so it leaves the progress unchanged. */
function applyFix(route: MeasuredRoute, progress: RouteProgress, fix: PositionFix): RouteProgress {
  return isAccuracyPoor(fix) ? progress : advanceProgress(route, progress, fix);
}
