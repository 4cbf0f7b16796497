import { routes } from "@shelfpark/contract";
import type { QueryClient } from "@tanstack/react-query";
import { createContext } from "react";
import { createApiClient, type ApiClient } from "../api/client";
import { createQueryClient } from "../api/queryClient";
import { useProvided } from "../utils/useProvided";
import { clearSession, loadTokens, replaceTokens, type Session } from "./storedSession";

/** Why an account left the device. */
export type Departure = "chosen" | "refused" | "deleted";

/** All that belongs to the signed-in user. The next one to sign in shares none of it. */
export interface Account {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  leave(why: Departure): Promise<void>;
}

export function openAccount(
  serverUrl: string,
  { userId, tokens }: Session,
  onLeft: (why: Departure) => void,
): Account {
  const queryClient = createQueryClient();
  const api = createApiClient({
    serverUrl,
    tokens,
    loadTokens: () => loadTokens(userId),
    saveTokens: (renewed) => replaceTokens(userId, renewed),
    onRefused: ({ code }) => void leave(code === "account_deleted" ? "deleted" : "refused"),
  });
  let hasLeft = false;

  async function leave(why: Departure): Promise<void> {
    if (hasLeft) return;
    hasLeft = true;
    if (why === "chosen") {
      // Signing out works offline too: the tokens are gone from the device either way.
      await api.call(routes.signOut, { timeoutMs: 3000 }).catch(() => undefined);
    }
    await clearSession(userId);
    onLeft(why);
  }

  return { userId, api, queryClient, leave };
}

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  return useProvided(AccountContext);
}

export function useApi(): ApiClient {
  return useAccount().api;
}
