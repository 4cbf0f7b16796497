import { routes, type UserSummary } from "@shelfpark/contract";
import { useAccount, useApi } from "../services/account";
import { usePages, type PagedQuery } from "./pages";

export function useBlocked(): PagedQuery<UserSummary> {
  const api = useApi();
  return usePages(["blocks"], (cursor, signal) =>
    api.call(routes.listBlocks, { query: { cursor }, signal }),
  );
}

export function useSetBlocked(): (userId: string, blocked: boolean) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (id, blocked) => {
    await api.call(blocked ? routes.blockUser : routes.unblockUser, { params: { id } });
    // A block changes what nearly every read gives.
    void queryClient.invalidateQueries();
  };
}
