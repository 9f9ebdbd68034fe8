import type { MapBounds, SearchArea } from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';

import { measureDistanceMeters, offsetCoordinate } from './geo';

/** Fractions of the extent. A pin is drawn above its coordinate, so the north needs the most. */
const MARGINS = { north: 0.24, south: 0.16, side: 0.14 };
const ENDPOINT_RADIUS_FRACTION = 0.45;
const MIN_EXTENT_DEGREES = 0.0015;

/** Returns bounds with room for a marker at each coordinate. `coordinates` must not be empty. */
export function calculateBounds(coordinates: Coordinate[]): MapBounds {
  const [south, north] = calculateRange(coordinates.map(({ lat }) => lat));
  const [west, east] = calculateRange(coordinates.map(({ lng }) => lng));
  return {
    north: north + (north - south) * MARGINS.north,
    south: south - (north - south) * MARGINS.south,
    east: east + (east - west) * MARGINS.side,
    west: west - (east - west) * MARGINS.side,
  };
}

/** Returns two opposite corners of the square around the area. */
export function calculateCorners({ center, radiusMeters }: SearchArea): Coordinate[] {
  return [-radiusMeters, radiusMeters].map((meters) => offsetCoordinate(center, meters, meters));
}

/** Returns the corners of an area around each end of a trip, so that neither lies at the map's edge. */
export function surroundEndpoints(start: Coordinate, end: Coordinate): Coordinate[] {
  const radiusMeters = measureDistanceMeters(start, end) * ENDPOINT_RADIUS_FRACTION;
  return [start, end].flatMap((center) => calculateCorners({ center, radiusMeters }));
}

function calculateRange(values: number[]): [number, number] {
  // A long route has more coordinates than a call to Math.min accepts as arguments.
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  const shortfall = Math.max(0, MIN_EXTENT_DEGREES - (maximum - minimum));
  return [minimum - shortfall / 2, maximum + shortfall / 2];
}
