import { routes, type Car, type CarSearch, type User } from "@shelfpark/contract";
import {
  keepPreviousData,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { useApi } from "../services/account";
import { usePages, type PagedQuery } from "./pages";

function searchKey(search: CarSearch): QueryKey {
  return ["cars", search.following ? "following" : "everyone", search];
}

export function useCarSearch(search: CarSearch): PagedQuery<Car> {
  const api = useApi();
  return usePages(
    searchKey(search),
    (cursor, signal) => api.call(routes.searchCars, { query: { ...search, cursor }, signal }),
    {
      placeholderData: keepPreviousData,
      // A search that is made again starts afresh, not by fetching every page that it once had.
      gcTime: 0,
      // Coming back to the app would else move the place of a reader who is far down.
      staleTime: ({ state }) => (state.data?.pages[1] ? Infinity : 0),
    },
  );
}

/** Fetches the first page anew, and lets go of the rest. */
export function restartCarSearch(queryClient: QueryClient, search: CarSearch): Promise<void> {
  const queryKey = searchKey(search);
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
  );
  return queryClient.refetchQueries({ queryKey, exact: true });
}

/** A few at first, so that the cars below stay in sight. */
export function useCollectorSearch(q: string): PagedQuery<User> {
  const api = useApi();
  return usePages(
    ["collectorSearch", q],
    (cursor, signal) =>
      api.call(routes.searchUsers, { query: { q, cursor, limit: cursor ? 10 : 2 }, signal }),
    { placeholderData: keepPreviousData },
  );
}
