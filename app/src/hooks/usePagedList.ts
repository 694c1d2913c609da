import type { Page } from '@reply-coach/core';
import { type InfiniteData, type QueryKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

export interface PagedList<Item> {
  /** Undefined until something has been loaded, now or on an earlier launch. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  refresh: () => void;
}

export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedList<Item> {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Sharing matches rows by position, so a new row on top would copy, and redraw, all the others.
    structuralSharing: false,
  });
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    refresh: () => void refetch(),
  };
}

export interface ListCache<Item> {
  /** Puts items on top, newest first. */
  add: (...items: Item[]) => Promise<void>;
  replace: (item: Item) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** Shows a confirmed write in a cached list without another round trip. */
export function useListCache<Item extends { id: string }>(queryKey: QueryKey): ListCache<Item> {
  const client = useQueryClient();
  const filter = { queryKey, exact: true };

  async function rewrite(change: (items: Item[], pageIndex: number) => Item[]): Promise<void> {
    const state = client.getQueryState<InfiniteData<Page<Item>>>(queryKey);
    const isIncomplete = !state?.data || state.isInvalidated || state.fetchStatus !== 'idle';
    // A read that began before the write would undo it on arrival.
    await client.cancelQueries(filter);
    client.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      (list = { pages: [{ items: [], nextCursor: null }], pageParams: [null] }) => ({
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
      }),
    );
    if (isIncomplete) void client.invalidateQueries(filter);
  }

  return {
    add: (...added) =>
      rewrite((items, pageIndex) => [
        ...(pageIndex === 0 ? added : []),
        ...items.filter((item) => !added.some(({ id }) => id === item.id)),
      ]),
    replace: (changed) => rewrite((items) => items.map((item) => (item.id === changed.id ? changed : item))),
    remove: (id) => rewrite((items) => items.filter((item) => item.id !== id)),
  };
}
