import type { UseQueryResult } from '@tanstack/react-query';

import type { Page, PagedQuery } from '@/hooks/usePagedQuery';

/** Makes a list also refresh the query of its header, and report that query's failure. */
export function combineQueries<Response extends Page>(
  listQuery: PagedQuery<Response>,
  headerQuery: UseQueryResult,
): PagedQuery<Response> {
  const refetch: PagedQuery<Response>['refetch'] = async (options) => {
    const [result] = await Promise.all([listQuery.refetch(options), headerQuery.refetch()]);
    return result;
  };
  const error = listQuery.error ?? headerQuery.error;
  return { ...listQuery, refetch, error } as PagedQuery<Response>;
}
