import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

interface PagedData<Response extends Page> {
  items: Response['items'][number][];
  firstPage: Response | undefined;
}

export type PagedQuery<Response extends Page> = UseInfiniteQueryResult<PagedData<Response>>;

interface PagedQueryOptions<Response extends Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Response>;
  enabled?: boolean;
  staleTime?: number;
  subscribed?: boolean;
  /** Applies while only the first page is loaded, because a refetch reloads every page. */
  refetchInterval?: number;
}

function flattenPages<Response extends Page>(data: InfiniteData<Response>): PagedData<Response> {
  return { items: data.pages.flatMap((page) => page.items), firstPage: data.pages[0] };
}

/** An infinite query over a keyset-paged list route. */
export function usePagedQuery<Response extends Page>({
  fetchPage,
  refetchInterval,
  ...options
}: PagedQueryOptions<Response>): PagedQuery<Response> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= 1 && refetchInterval,
    select: flattenPages<Response>,
  });
}
