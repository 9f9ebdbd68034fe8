import { useMemo } from 'react';

import type { MapCamera, SearchArea } from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';
import { offsetCoordinate } from '@/utils/geo';

/** Frames the route, or else the stations and the search center, or else the empty search area. */
export function useFinderCamera(
  stations: Coordinate[] | undefined,
  area: SearchArea | undefined,
  route: Coordinate[] | undefined,
): MapCamera | null {
  return useMemo(() => {
    if (route) return { kind: 'fit', coordinates: route };
    if (!area) return null;
    const { center, radiusMeters } = area;
    if (stations?.length) return { kind: 'fit', coordinates: [center, ...stations] };
    const corners = [-radiusMeters, radiusMeters].map((meters) =>
      offsetCoordinate(center, meters, meters),
    );
    return { kind: 'fit', coordinates: corners };
  }, [stations, area, route]);
}
