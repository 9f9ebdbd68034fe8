import { decode } from '@mapbox/polyline';

import type { Coordinate } from '@/types/geo';

export const METERS_PER_MILE = 1609.344;
const METERS_PER_DEGREE = 111_195.08;
const RADIANS_PER_DEGREE = Math.PI / 180;
const POLYLINE_PRECISION = 6;

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns "lat,lng", the form that the API's `from` and `to` parameters take. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

/** Equirectangular approximation, for distances of up to a few hundred miles. */
export function measureDistanceMeters(start: Coordinate, end: Coordinate): number {
  const { east, north } = measureOffsetMeters(start, end);
  return Math.hypot(east, north);
}

/** Returns degrees clockwise from north, from 0 up to 360. */
export function measureBearingDegrees(start: Coordinate, end: Coordinate): number {
  const { east, north } = measureOffsetMeters(start, end);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the fraction of the segment, from 0 to 1, at which it is nearest to `point`. */
export function projectOntoSegment(point: Coordinate, start: Coordinate, end: Coordinate): number {
  const segment = measureOffsetMeters(start, end);
  const offset = measureOffsetMeters(start, point);
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  if (squaredLength === 0) return 0;
  const fraction = (offset.east * segment.east + offset.north * segment.north) / squaredLength;
  return Math.min(1, Math.max(0, fraction));
}

export function offsetCoordinate(
  start: Coordinate,
  eastMeters: number,
  northMeters: number,
): Coordinate {
  return {
    lat: start.lat + northMeters / METERS_PER_DEGREE,
    lng: start.lng + eastMeters / getMetersPerLongitudeDegree(start.lat),
  };
}

function measureOffsetMeters(start: Coordinate, end: Coordinate): Record<'east' | 'north', number> {
  return {
    east: (end.lng - start.lng) * getMetersPerLongitudeDegree((start.lat + end.lat) / 2),
    north: (end.lat - start.lat) * METERS_PER_DEGREE,
  };
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
