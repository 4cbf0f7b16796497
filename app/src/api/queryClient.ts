import { QueryClient } from "@tanstack/react-query";
import { ApiError } from "./errors";

const MAX_RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Offline, a request fails at once and the screen says so, where the default would pause.
        networkMode: "always",
        refetchOnReconnect: "always",
        retry: (failures, error) =>
          failures < MAX_RETRIES && error instanceof ApiError && error.isPassing,
        retryDelay: (failures, error) =>
          (error instanceof ApiError && error.retryAfterMs) || 500 * 2 ** failures,
      },
      mutations: { networkMode: "always" },
    },
  });
}
