import type { Coordinate } from '@/types/geo';
import type { RouteResponse, RouteStep } from '@/types/route';

import {
  decodePolyline,
  measureBearingDegrees,
  measureDistanceMeters,
  projectOntoSegment,
} from './geo';

const OFF_ROUTE_METERS = 100;
const ARRIVAL_METERS = 40;
/**
 * Meters of lateral distance that one meter of advance is worth. Where the route passes a point
 * twice, this selects the earlier pass.
 */
const ADVANCE_PENALTY = 0.05;

interface RouteSegment {
  start: Coordinate;
  end: Coordinate;
  startMeters: number;
  endMeters: number;
}

export interface MeasuredStep extends RouteStep {
  startMeters: number;
  endMeters: number;
}

/** A route with the distance from its start to every segment and step. */
export interface MeasuredRoute {
  shape: Coordinate[];
  segments: RouteSegment[];
  steps: MeasuredStep[];
  totalMeters: number;
}

export interface RouteProgress {
  /** Never decreases on one route. */
  traveledMeters: number;
  isOffRoute: boolean;
}

export interface RouteSummary {
  /** The step being driven. The maneuver of the following step is the next one. */
  stepIndex: number;
  metersToManeuver: number;
  remainingMeters: number;
  remainingSeconds: number;
  hasArrived: boolean;
}

interface RoutePosition {
  coordinate: Coordinate;
  headingDegrees: number;
  /** The part of the route's shape after `coordinate`. */
  remainingShape: Coordinate[];
}

export const INITIAL_PROGRESS: RouteProgress = { traveledMeters: 0, isOffRoute: false };

export function measureRoute(response: RouteResponse): MeasuredRoute {
  const shape = decodePolyline(response.polyline);
  const segments: RouteSegment[] = [];
  let totalMeters = 0;
  shape.forEach((start, index) => {
    const end = shape[index + 1];
    if (!end) return;
    const startMeters = totalMeters;
    totalMeters += measureDistanceMeters(start, end);
    segments.push({ start, end, startMeters, endMeters: totalMeters });
  });
  const getMetersAt = (shapeIndex: number): number =>
    segments[shapeIndex]?.startMeters ?? totalMeters;
  const steps = response.steps.map((step) => ({
    ...step,
    startMeters: getMetersAt(step.beginShapeIndex),
    endMeters: getMetersAt(step.endShapeIndex),
  }));
  return { shape, segments, steps, totalMeters };
}

/** Matches `position` to the part of the route that is still ahead. */
export function advanceProgress(
  route: MeasuredRoute,
  previous: RouteProgress,
  position: Coordinate,
): RouteProgress {
  let best = { score: Infinity, lateralMeters: Infinity, traveledMeters: previous.traveledMeters };
  for (const segment of route.segments) {
    if (segment.endMeters < previous.traveledMeters) continue;
    if ((segment.startMeters - previous.traveledMeters) * ADVANCE_PENALTY > best.score) break;
    const fraction = projectOntoSegment(position, segment.start, segment.end);
    const projectedMeters = interpolate(segment.startMeters, segment.endMeters, fraction);
    const traveledMeters = Math.max(previous.traveledMeters, projectedMeters);
    const lateralMeters = measureDistanceMeters(position, locateOnSegment(segment, traveledMeters));
    const score = lateralMeters + (traveledMeters - previous.traveledMeters) * ADVANCE_PENALTY;
    if (score < best.score) best = { score, lateralMeters, traveledMeters };
  }
  return best.lateralMeters > OFF_ROUTE_METERS
    ? { traveledMeters: previous.traveledMeters, isOffRoute: true }
    : { traveledMeters: best.traveledMeters, isOffRoute: false };
}

export function summarizeProgress(route: MeasuredRoute, progress: RouteProgress): RouteSummary {
  const { traveledMeters } = progress;
  // The last step is the arrival, which has no length and is never driven.
  const drivenSteps = route.steps.slice(0, -1);
  const stepIndex = drivenSteps.findLastIndex((step) => step.startMeters <= traveledMeters);
  const remainingMeters = route.totalMeters - traveledMeters;
  const remainingSeconds = drivenSteps.reduce(
    (sum, step) => sum + step.durationSeconds * (1 - getFraction(step, traveledMeters)),
    0,
  );
  return {
    stepIndex,
    metersToManeuver: (drivenSteps[stepIndex]?.endMeters ?? route.totalMeters) - traveledMeters,
    remainingMeters,
    remainingSeconds,
    hasArrived: !progress.isOffRoute && remainingMeters <= ARRIVAL_METERS,
  };
}

export function locateOnRoute(route: MeasuredRoute, traveledMeters: number): RoutePosition {
  const index = route.segments.findLastIndex((segment) => segment.startMeters <= traveledMeters);
  const segment = route.segments[index];
  if (!segment) throw new RangeError(`traveledMeters=${traveledMeters} precedes the route`);
  const coordinate = locateOnSegment(segment, traveledMeters);
  return {
    coordinate,
    headingDegrees: measureBearingDegrees(segment.start, segment.end),
    remainingShape: [coordinate, ...route.shape.slice(index + 1)],
  };
}

function locateOnSegment(segment: RouteSegment, traveledMeters: number): Coordinate {
  const fraction = getFraction(segment, traveledMeters);
  return {
    lat: interpolate(segment.start.lat, segment.end.lat, fraction),
    lng: interpolate(segment.start.lng, segment.end.lng, fraction),
  };
}

function getFraction(span: { startMeters: number; endMeters: number }, meters: number): number {
  if (meters >= span.endMeters) return 1;
  if (meters <= span.startMeters) return 0;
  return (meters - span.startMeters) / (span.endMeters - span.startMeters);
}

function interpolate(start: number, end: number, fraction: number): number {
  return Math.min(Math.max(start, end), start + (end - start) * fraction);
}
