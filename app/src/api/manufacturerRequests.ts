import { routes, type ManufacturerRequest } from "@shelfpark/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { useApi } from "../services/account";
import { usePages, type PagedQuery } from "./pages";

/** The requests that the server has. They are fetched again whenever one leaves the queue. */
export function useSentRequests(queuedNames: string[]): PagedQuery<ManufacturerRequest> {
  const api = useApi();
  return usePages(
    ["manufacturerRequests", queuedNames],
    (cursor, signal) => api.call(routes.listManufacturerRequests, { query: { cursor }, signal }),
    { staleTime: 0, gcTime: 0, placeholderData: keepPreviousData },
  );
}
