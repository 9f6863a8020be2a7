import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** The largest `limit` that the API accepts. */
export const MAX_PAGE_SIZE = 1000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Pages through a list route, given its generated `…InfiniteOptions()`. */
export function usePagedQuery<Item, Key extends QueryKey, PageParam>(options: {
  queryKey: Key;
  queryFn?: QueryFunction<Page<Item>, Key, PageParam> | SkipToken;
}): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: options.queryFn,
    initialPageParam: {} as PageParam,
    getNextPageParam: page => page.nextCursor as PageParam | null,
    placeholderData: keepPreviousData,
  });
}

export function listPagedItems<Item>(query: PagedQuery<Item>): Item[] {
  return query.data?.pages.flatMap(page => page.items) ?? [];
}

/** Whether the list has loaded and has no items. */
export function isPagedListEmpty(query: PagedQuery<unknown>): boolean {
  return !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0;
}
