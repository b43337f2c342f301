import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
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

  // A list asks only once, and a refresh may be under way then, or cancel the page later.
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const [askedCursor, setAskedCursor] = useState<typeof nextCursor>();
  const owesPage = hasNextPage && askedCursor === nextCursor && !isFetching && !error;
  useEffect(() => {
    if (owesPage) void fetchNextPage({ cancelRefetch: false });
  }, [owesPage, fetchNextPage]);

  return {
    /** Undefined until the first page is here. */
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    /** The last read's failure. The items from before it stay. */
    error,
    readAt: query.dataUpdatedAt,
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore() {
      setAskedCursor(nextCursor);
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => refetch(),
  };
}
