import type { Page } from "@shelfpark/contract";
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

type Cursor = string | undefined;

/** Its `data` is the items of every page loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedOptions<Item> = Pick<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  "enabled" | "staleTime" | "gcTime" | "placeholderData"
>;

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePages<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page<Item>>,
  options?: PagedOptions<Item>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...options,
  });
}

/** Changes the items of each loaded page of a list, without reading it again. */
export function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
      },
  );
}
