import { routes } from "@shelfpark/contract";
import type { QueryClient } from "@tanstack/react-query";
import { createContext } from "react";
import { createApiClient, type ApiClient } from "../api/client";
import { createQueryClient } from "../api/queryClient";
import { useProvided } from "../utils/useProvided";
import { wait } from "../utils/wait";
import { openCollection, type Collection } from "./collection/collection";
import { deviceFor } from "./platform/accountDevice";
import { discardDownloads } from "./platform/downloads";
import { persistQueries, restoreQueries } from "./storage/persistedQueries";
import { openStorage, type Storage } from "./storage/storage";
import { openStoredValues, type StoredValues } from "./storage/storedValues";
import { clearSession, loadTokens, replaceTokens, type Session } from "./storedSession";

/** Why an account left the device. */
export type Departure = "chosen" | "refused" | "deleted";

/** All that belongs to the signed-in user. The next one to sign in shares none of it. */
export interface Account {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: Storage;
  values: StoredValues;
  collection: Collection;
  /** What the account has on the device stays for its return, unless it was deleted. */
  leave(why: Departure): Promise<void>;
}

export async function openAccount(
  serverUrl: string,
  { userId, tokens }: Session,
  onLeft: (why: Departure) => void,
): Promise<Account> {
  const queryClient = createQueryClient();
  const storage = openStorage(deviceFor(userId));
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
    // Before the tokens go: if this is cut short, they bring the next start back here.
    if (why === "deleted") await storage.wipe().catch(() => undefined);
    await clearSession(userId);
    onLeft(why);
    // The last export holds private cars and prices, outside the account's own folders.
    discardDownloads();
  }

  const values = openStoredValues(storage);
  const collection = openCollection({ ownerId: userId, api, storage, queryClient, wait });
  // With a device that can't be read, the app still works from the server.
  await Promise.allSettled([
    restoreQueries(storage, queryClient),
    values.load(),
    collection.queue.load(),
  ]);
  persistQueries(storage, queryClient);
  void collection.cache.restore();

  return { userId, api, queryClient, storage, values, collection, leave };
}

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  return useProvided(AccountContext);
}

export function useApi(): ApiClient {
  return useAccount().api;
}
