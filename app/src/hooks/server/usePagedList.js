import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import useLiveRefetch from './useLiveRefetch';

const PAGE_SIZE = 30;

export default function usePagedList(key, fetchPage, params = {}, { live = false, enabled = true } = {}) {
  const query = useInfiniteQuery({
    queryKey: [key, 'pages', params],
    queryFn: ({ pageParam }) => fetchPage({ limit: PAGE_SIZE, ...params, after: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled,
  });
  useLiveRefetch(query, live && enabled);

  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isPlaceholderData) query.fetchNextPage();
  }

  return {
    items,
    loading: query.isLoading || (query.isPlaceholderData && items.length === 0),
    error: query.error,
    refresh,
    refreshing,
    hasMore: query.hasNextPage,
    loadMore,
    loadingMore: query.isFetchingNextPage,
  };
}
