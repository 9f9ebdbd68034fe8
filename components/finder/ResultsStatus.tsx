import type { ReactNode } from 'react';

import { Banner, QueryView, Text } from '@/components/ui';
import { FUEL_LABELS } from '@/constants/fuels';
import type { StationSearchState } from '@/hooks/finder/useStationSearch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError, getErrorMessage } from '@/services/apiError';
import type { SearchCriteria } from '@/types/finder';
import { formatDateTime } from '@/utils/dates';
import { hasOnlyDirectDistances } from '@/utils/stations';

import { NoStations } from './NoStations';

interface ResultsStatusProps {
  search: StationSearchState;
  criteria: SearchCriteria;
}

function describeSearch({ fuel, start, destination }: SearchCriteria): string {
  return `${FUEL_LABELS[fuel]} near ${(destination ?? start)?.title ?? 'where you were'}`;
}

/** Every state of the search except its rows. */
export function ResultsStatus({ search, criteria }: ResultsStatusProps): ReactNode {
  const isOnline = useIsOnline();
  const { query, results, isEarlierSearch, updatedAt } = search;
  const error = query.isFetchNextPageError ? null : query.error;

  // A banner, because a full error state would put its button under the tab bar.
  if (!results && error && isOnline && !query.isFetching) {
    const hasNoRoute = criteria.isAlongRoute && error instanceof ApiError && error.status === 422;
    return hasNoRoute ? (
      <Banner tone="warning" title="No route to search along" message={getErrorMessage(error)} />
    ) : (
      <Banner
        tone="danger"
        title="Stations didn't load"
        message={getErrorMessage(error)}
        actionLabel="Retry"
        onAction={() => void query.refetch()}
      />
    );
  }
  return (
    <QueryView query={{ ...query, data: results, error, dataUpdatedAt: updatedAt }}>
      {({ stations, firstPage }) => (
        <>
          {isEarlierSearch && (
            <Text variant="caption" color="textSecondary">
              Last search: {describeSearch(firstPage.search.criteria)}
              {isOnline && !error && `, ${formatDateTime(updatedAt)}. Updating…`}
            </Text>
          )}
          {hasOnlyDirectDistances(stations) && (
            <Banner title="Outside our road map" message="Distances are in a straight line." />
          )}
          {stations.length === 0 && <NoStations criteria={firstPage.search.criteria} />}
        </>
      )}
    </QueryView>
  );
}
