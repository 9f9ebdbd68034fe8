import { useMemo, useState } from 'react';

import type { PositionFix } from '@/types/adapters/location';
import type { Place } from '@/types/finder';
import type { Coordinate } from '@/types/geo';
import { measureDistanceMeters } from '@/utils/geo';
import { isAccuracyPoor } from '@/utils/accuracy';

const NEW_SEARCH_DISTANCE_METERS = 800;

function needsNewSearch(searchedFix: PositionFix | null, fix: PositionFix | null): boolean {
  if (!searchedFix || !fix) return searchedFix !== fix;
  const hasBecomeAccurate = isAccuracyPoor(searchedFix) && !isAccuracyPoor(fix);
  return hasBecomeAccurate || measureDistanceMeters(searchedFix, fix) > NEW_SEARCH_DISTANCE_METERS;
}

/** The typed start, or else the device's position, which is stable across small movements. */
export function useSearchOrigin(start: Place | null, fix: PositionFix | null): Coordinate | null {
  const [searchedFix, setSearchedFix] = useState(fix);
  if (needsNewSearch(searchedFix, fix)) setSearchedFix(fix);
  const source = start ?? searchedFix;
  return useMemo(() => source && { lat: source.lat, lng: source.lng }, [source]);
}
