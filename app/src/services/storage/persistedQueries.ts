import { dehydrate, hydrate, type DehydratedState, type QueryClient } from "@tanstack/react-query";
import type { Storage } from "./storage";

const PREFIX = "query/";

/** Spread into a query's options, to keep its data on the device for a start with no network. */
export const persisted = { meta: { persisted: true }, gcTime: Infinity } as const;

export async function restoreQueries(storage: Storage, queryClient: QueryClient): Promise<void> {
  for (const state of (await storage.readAll<DehydratedState>(PREFIX)).values()) {
    hydrate(queryClient, state, { defaultOptions: { queries: persisted } });
  }
  await queryClient.invalidateQueries();
}

/** One record a query, so that a new answer rewrites only its own. */
export function persistQueries(storage: Storage, queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (!hasNewData || !event.query.meta?.persisted) return;
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: (query) => query === event.query,
    });
    // The server still has it, so a failed write costs only a download.
    storage.write([[PREFIX + event.query.queryHash, state]]).catch(() => undefined);
  });
}
