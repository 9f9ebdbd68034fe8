import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, QueryView } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Place } from '@/types/finder';

import { PlaceList } from './PlaceList';

interface PlaceResultsProps {
  query: UseQueryResult<Place[]>;
  onChoose: (place: Place) => void;
}

export function PlaceResults({ query, onChoose }: PlaceResultsProps): ReactNode {
  // Offline, the results of an earlier text would stay on screen indefinitely.
  const data = useIsOnline() || !query.isPlaceholderData ? query.data : undefined;
  return (
    <QueryView query={{ ...query, data }}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Check the spelling, or try the nearest town or ZIP code."
          />
        ) : (
          <PlaceList places={places} onChoose={onChoose} />
        )
      }
    </QueryView>
  );
}
