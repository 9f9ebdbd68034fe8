import { useMemo } from 'react';

import type { MapCamera, SearchArea } from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';
import { calculateCorners } from '@/utils/mapBounds';

/** Frames the trip, or else the stations and the search center, or else the empty search area. */
export function useFinderCamera(
  stations: Coordinate[] | undefined,
  area: SearchArea | undefined,
  trip: Coordinate[] | undefined,
): MapCamera | null {
  return useMemo(() => {
    if (trip) return { kind: 'fit', coordinates: trip };
    if (!area) return null;
    const coordinates = stations?.length ? [area.center, ...stations] : calculateCorners(area);
    return { kind: 'fit', coordinates };
  }, [stations, area, trip]);
}
