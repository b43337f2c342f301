import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../../../domain/envelopes';

interface PagedQuery<Item> {
  queryKey: QueryKey;
  readPage(cursor: string | null, signal: AbortSignal): Promise<Page<Item>>;
  /** Keeps the first page on the device, to show when the API cannot be reached. */
  keepOffline?: boolean;
}

/** A list that the API serves a page at a time. It is read again after each reconnect. */
export function usePagedQuery<Item>({ queryKey, readPage, keepOffline }: PagedQuery<Item>) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => readPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...(keepOffline && { meta: { keepOffline }, gcTime: Infinity }),
  });
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } = query;

  return {
    /** Undefined until the first page is here. */
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    /** The last read's failure. The items from before it stay. */
    error,
    readAt: query.dataUpdatedAt,
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    refetch: () => refetch(),
  };
}
