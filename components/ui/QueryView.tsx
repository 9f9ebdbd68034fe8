import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/apiError';
import { formatRecentTime } from '@/utils/dates';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> & { refetch: () => Promise<unknown> };

/** States the age of the data when it cannot be refreshed; otherwise renders nothing. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  if (query.data === undefined) return null;
  const age = `Showing data from ${formatRecentTime(query.dataUpdatedAt)}`;
  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" message={`Offline · ${age}`} />;
  if (!query.error || query.isFetching) return null;
  return (
    <Banner
      tone="warning"
      message={`${getErrorMessage(query.error)} ${age}`}
      actionLabel="Retry"
      onAction={() => void query.refetch()}
    />
  );
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** Renders the loading, offline or error state of a `query` that has no data. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonList />,
}: QueryPlaceholderProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}

export interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline, error, stale and loaded states of `query`. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
