import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { searchPlaces } from '@/services/geocodeApi';
import type { Place } from '@/types/finder';
import type { Coordinate } from '@/types/geo';

const DEBOUNCE_MS = 200;

interface PlaceSearch {
  query: UseQueryResult<Place[]>;
  /** The query's data answers the current text, not an earlier one. */
  isCurrent: boolean;
}

/** Each text has its own query key, so a late response for an earlier text is never shown. */
export function usePlaceSearch(text: string, bias: Coordinate | undefined): PlaceSearch {
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['geocode', searchText, bias],
    queryFn: ({ signal }) => searchPlaces(searchText, bias, signal),
    enabled: searchText !== '',
    placeholderData: searchText === '' ? undefined : keepPreviousData,
  });
  return { query, isCurrent: searchText === text.trim() && !query.isPlaceholderData };
}
