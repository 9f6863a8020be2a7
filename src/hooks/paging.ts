import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

/** The largest `limit` that the API accepts. */
export const MAX_PAGE_SIZE = 1000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedQueryOptions<Item, Key extends QueryKey, PageParam> {
  queryKey: Key;
  queryFn?: QueryFunction<Page<Item>, Key, PageParam> | SkipToken;
}

/** Pages through a list route, given its generated `…InfiniteOptions()`. */
export function usePagedQuery<Item, Key extends QueryKey, PageParam>(
  options: PagedQueryOptions<Item, Key, PageParam>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: options.queryFn,
    initialPageParam: {} as PageParam,
    getNextPageParam: page => page.nextCursor as PageParam | null,
    placeholderData: keepPreviousData,
  });
}

/** Loads every page that matches `filter`. `buildOptions` is the route's `…InfiniteOptions`. */
export function useAllPages<Item, Key extends QueryKey, PageParam, Filter extends object>(
  buildOptions: (options: { query?: Filter }) => PagedQueryOptions<Item, Key, PageParam>,
  filter: NoInfer<Filter>,
): PagedQuery<Item> {
  const query = usePagedQuery(buildOptions({ query: { ...filter, limit: MAX_PAGE_SIZE } }));
  const { data, fetchNextPage } = query;
  const canFetchNextPage = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  useEffect(() => {
    // Each observer of the query runs this effect. `cancelRefetch: false` shares one request.
    if (canFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [canFetchNextPage, fetchNextPage, data]);
  return query;
}

export function listPagedItems<Item>(query: PagedQuery<Item>): Item[] {
  return query.data?.pages.flatMap(page => page.items) ?? [];
}

/** Whether the list has loaded and has no items. */
export function isPagedListEmpty(query: PagedQuery<unknown>): boolean {
  return !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0;
}
