import {
  routes,
  type AdminLogEntry,
  type QueueCounts,
  type ReportGroup,
  type RequestGroup,
  type Suspension,
} from "@shelfpark/contract";
import { useQuery } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import type { Call } from "./http";
import { usePages, type PagedQuery } from "./pages";

const countsKey = ["admin", "counts"];

// Other admins work on the same queues, so nothing here counts as fresh.
const shared = { staleTime: 0 };

export function useQueueCounts(): QueueCounts | undefined {
  const api = useApi();
  return useQuery({
    ...shared,
    queryKey: countsKey,
    queryFn: ({ signal }) => api.call(routes.getQueueCounts, { signal }),
  }).data;
}

/** Fetching a list fetches the counts too, so that a tab's number agrees with its cards. */
function useAdminPages<Item>(
  name: string,
  fetchPage: Parameters<typeof usePages<Item>>[1],
): PagedQuery<Item> {
  const { queryClient } = useAccount();
  return usePages(
    ["admin", name],
    (cursor, signal) => {
      void queryClient.invalidateQueries({ queryKey: countsKey }, { cancelRefetch: false });
      return fetchPage(cursor, signal);
    },
    shared,
  );
}

export function useRequestQueue(): PagedQuery<RequestGroup> {
  const api = useApi();
  return useAdminPages("requests", (cursor, signal) =>
    api.call(routes.listRequestQueue, { query: { cursor }, signal }),
  );
}

export function useReportQueue(): PagedQuery<ReportGroup> {
  const api = useApi();
  return useAdminPages("reports", (cursor, signal) =>
    api.call(routes.listReports, { query: { cursor }, signal }),
  );
}

export function useSuspensions(): PagedQuery<Suspension> {
  const api = useApi();
  return useAdminPages("suspensions", (cursor, signal) =>
    api.call(routes.listSuspensions, { query: { cursor }, signal }),
  );
}

export function useAdminLog(): PagedQuery<AdminLogEntry> {
  const api = useApi();
  return useAdminPages("log", (cursor, signal) =>
    api.call(routes.listAdminLog, { query: { cursor }, signal }),
  );
}

/** For a decision. Any list may show its effect, or that of an admin who was quicker. */
export function useAdminCall(): Call {
  const { api, queryClient } = useAccount();
  return (route, request) =>
    api.call(route, request).finally(() => void queryClient.invalidateQueries());
}
