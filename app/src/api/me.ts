import { routes, type Me } from "@shelfpark/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../services/account";
import { persisted } from "../services/storage/persistedQueries";

export const meKey = ["me"] as const;

export function useMeQuery(): UseQueryResult<Me> {
  const api = useApi();
  return useQuery({
    ...persisted,
    queryKey: meKey,
    queryFn: ({ signal }) => api.call(routes.getMe, { signal }),
  });
}

/** The signed-in user. The app's screens are shown only once this is known. */
export function useMe(): Me {
  const { data } = useMeQuery();
  if (!data) throw new Error("The account was read before it had loaded.");
  return data;
}
