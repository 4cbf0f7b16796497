import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useMeQuery } from "../api/me";
import { AccountContext, type Account } from "./account";
import { CollectionUpkeep } from "./collection/CollectionUpkeep";
import { QUEUE_PREFIX } from "./collection/queue";
import { INDEX_KEY } from "./collection/storedCopy";

function followOtherTabs({ storage, values, collection }: Account): () => void {
  return storage.watch((keys) => {
    void Promise.allSettled([
      values.load(keys),
      keys.includes(INDEX_KEY) && collection.cache.pull(),
      keys.some((key) => key.startsWith(QUEUE_PREFIX)) && collection.queue.load(),
    ]);
  });
}

function Upkeep(): ReactElement | null {
  const { data: me } = useMeQuery();
  return me?.handle && !me.suspended ? <CollectionUpkeep /> : null;
}

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  useEffect(() => followOtherTabs(account), [account]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <Upkeep />
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
