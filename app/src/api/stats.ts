import { routes, type Stats } from "@shelfpark/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../services/account";
import { persisted } from "../services/storage/persistedQueries";
import { useMe } from "./me";

/** Every snapshot in the default currency. Ranges are cut from it, so they all work offline. */
export function useValueHistory(): UseQueryResult<Stats["history"]> {
  const api = useApi();
  return useQuery({
    ...persisted,
    queryKey: ["stats", useMe().defaultCurrency],
    async queryFn({ signal }) {
      const { history } = await api.call(routes.getStats, { query: { range: "All" }, signal });
      return history;
    },
  });
}
