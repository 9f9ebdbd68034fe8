import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/apiError';
import { formatDateTime } from '@/utils/dates';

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
  const age = `Showing data from ${formatDateTime(query.dataUpdatedAt)}`;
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

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline, error, stale and loaded states of `query`. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }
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
