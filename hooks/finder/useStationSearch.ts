import {
  hashKey,
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { findPersistedQuery, persistAs } from '@/services/queryClient';
import { searchStations } from '@/services/stationsApi';
import type { SearchCriteria, Station, StationPage } from '@/types/finder';
import type { Coordinate } from '@/types/geo';

const CACHE_SLOT = 'stations';

type StationPages = InfiniteData<StationPage>;

export interface StationResults {
  firstPage: StationPage;
  stations: Station[];
}

export interface StationSearchState {
  query: UseInfiniteQueryResult<StationPages>;
  results: StationResults | undefined;
  /** `results` belongs to an earlier search, because the current one has no response yet. */
  isEarlierSearch: boolean;
  updatedAt: number;
}

function combinePages(data: StationPages | undefined): StationResults | undefined {
  const firstPage = data?.pages[0];
  if (!firstPage) return undefined;
  // A price that changes between two pages can put its station on both.
  const items = data.pages.flatMap((page) => page.items);
  return { firstPage, stations: [...new Map(items.map((item) => [item.id, item])).values()] };
}

/**
 * Until the search has a response, the last stored list is shown if its criteria are the same
 * (a cold start, or the device has moved), and whatever its criteria when the device is offline.
 */
export function useStationSearch(
  origin: Coordinate | null,
  criteria: SearchCriteria,
): StationSearchState {
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: ['stations', 'search', origin, criteria],
    queryFn: origin
      ? ({ pageParam, signal }) => searchStations({ origin, criteria }, pageParam, signal)
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: StationPage) => page.nextCursor,
    ...persistAs(CACHE_SLOT),
  });

  const stored = findPersistedQuery(useQueryClient(), CACHE_SLOT)?.state;
  const storedData = stored?.data as StationPages | undefined;
  const hasSameCriteria = hashKey([storedData?.pages[0]?.search.criteria]) === hashKey([criteria]);
  const data = query.data ?? (hasSameCriteria || !isOnline ? storedData : undefined);
  const results = useMemo(() => combinePages(data), [data]);

  const isEarlierSearch = data !== query.data;
  const updatedAt = isEarlierSearch && stored ? stored.dataUpdatedAt : query.dataUpdatedAt;
  return { query, results, isEarlierSearch, updatedAt };
}
