import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { persistAs } from '@/services/queryClient';
import type { Place } from '@/types/finder';

const QUERY_KEY = ['recentPlaces'];
const MAX_PLACE_COUNT = 5;

interface RecentPlaces {
  /** Newest first. */
  places: Place[];
  addPlace: (place: Place) => void;
  clearPlaces: () => void;
}

/** Kept in the query cache, which is stored per account and erased at sign-out. */
export function useRecentPlaces(): RecentPlaces {
  const queryClient = useQueryClient();
  const { data: places = [] } = useQuery<Place[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    ...persistAs('recentPlaces'),
  });
  return {
    places,
    addPlace(place) {
      const otherPlaces = places.filter(({ label }) => label !== place.label);
      queryClient.setQueryData(QUERY_KEY, [place, ...otherPlaces].slice(0, MAX_PLACE_COUNT));
    },
    clearPlaces: () => queryClient.setQueryData(QUERY_KEY, []),
  };
}
