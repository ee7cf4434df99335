import type { Page } from '@potato/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export type Pages<Item> = InfiniteData<Page<Item>, string | null>;

/** A refresh fetches every loaded page again, so a list scrolled further waits for a pull. */
const MOST_PAGES_TO_REFRESH = 3;

const isShort = (data?: { pages: unknown[] }) => (data?.pages.length ?? 0) <= MOST_PAGES_TO_REFRESH;

/** A list that the server gives a page at a time. */
export function usePages<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  { persist = true } = {},
) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: ({ state }) => isShort(state.data),
    meta: { persist },
  });
  const { data, refetch } = query;

  return {
    query,
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    refreshIfShort: () => isShort(data) && refetch(),
    refreshFromTop() {
      queryClient.setQueryData<Pages<Item>>(
        queryKey,
        (loaded) =>
          loaded && {
            pages: loaded.pages.slice(0, MOST_PAGES_TO_REFRESH),
            pageParams: loaded.pageParams.slice(0, MOST_PAGES_TO_REFRESH),
          },
      );
      return refetch();
    },
  };
}

export type Paged<Item> = ReturnType<typeof usePages<Item>>;

/** Changes the items of a cached list without fetching it again. */
export const changeItems =
  <Item>(change: (items: Item[]) => Item[]) =>
  (data?: Pages<Item>) =>
    data && { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) };
