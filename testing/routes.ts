import { encode } from '@mapbox/polyline';

import type { Coordinate } from '@/types/geo';
import type { Maneuver, RouteResponse, RouteStep } from '@/types/route';
import { measureDistanceMeters, METERS_PER_MILE, offsetCoordinate } from '@/utils/geo';

const BASE = { lat: 42, lng: -93 };
const METERS_PER_SECOND = 20;

export function locatePoint(eastMeters: number, northMeters = 0): Coordinate {
  return offsetCoordinate(BASE, eastMeters, northMeters);
}

export interface Leg {
  maneuver: Maneuver;
  instruction: string;
  end: Coordinate;
}

/** A route of straight steps driven at 20 m/s, followed by the arrival. */
export function buildRouteResponse(start: Coordinate, legs: Leg[]): RouteResponse {
  const shape = [start, ...legs.map((leg) => leg.end)];
  const steps = legs.map(({ maneuver, instruction, end }, index): RouteStep => {
    const meters = measureDistanceMeters(shape[index] ?? start, end);
    return {
      maneuver,
      instruction,
      spokenInstruction: `${instruction} now.`,
      spokenAlert: `${instruction}.`,
      distanceMiles: meters / METERS_PER_MILE,
      durationSeconds: meters / METERS_PER_SECOND,
      beginShapeIndex: index,
      endShapeIndex: index + 1,
    };
  });
  const arrival: RouteStep = {
    maneuver: 'arrive',
    instruction: 'You have arrived at your destination',
    spokenInstruction: 'You have arrived at your destination.',
    spokenAlert: 'You will arrive at your destination.',
    distanceMiles: 0,
    durationSeconds: 0,
    beginShapeIndex: legs.length,
    endShapeIndex: legs.length,
  };
  return {
    polyline: encode(
      shape.map(({ lat, lng }) => [lat, lng]),
      6,
    ),
    steps: [...steps, arrival],
    distanceMiles: steps.reduce((sum, step) => sum + step.distanceMiles, 0),
    durationSeconds: Math.round(steps.reduce((sum, step) => sum + step.durationSeconds, 0)),
  };
}

/** 4 km east, 300 m north, then 2 km east. */
export const SAMPLE_ROUTE = buildRouteResponse(locatePoint(0), [
  { maneuver: 'depart', instruction: 'Drive east on Oak Street', end: locatePoint(4000) },
  { maneuver: 'left', instruction: 'Turn left onto Mill Road', end: locatePoint(4000, 300) },
  { maneuver: 'right', instruction: 'Turn right onto US 20', end: locatePoint(6000, 300) },
]);

export const SAMPLE_DESTINATION = {
  name: 'Longhaul Travel Center',
  address: '200 US 20',
  ...locatePoint(6000, 300),
};

/** The route from 150 m south of the sample route's first step. */
export const RECALCULATED_ROUTE = buildRouteResponse(locatePoint(1000, -150), [
  { maneuver: 'depart', instruction: 'Drive east on Elm Street', end: locatePoint(6000, -150) },
  { maneuver: 'left', instruction: 'Turn left onto Depot Road', end: SAMPLE_DESTINATION },
]);
