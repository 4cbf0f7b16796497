import { postsLeft } from "@shelfpark/contract";
import { noop, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useCatalogCovering } from "../../api/catalog";
import { meKey, useMeQuery } from "../../api/me";
import { useToast } from "../../components/Toast";
import { useAccount } from "../account";
import { collectionQuery } from "./hooks";
import { keepSending } from "./keepSending";
import { EMPTY_COPY, type Copy } from "./storedCopy";
import { thumbnailKeeper } from "./thumbnails";
import { carsOf } from "./view";

const SYNC_INTERVAL_MS = 60_000;

function useSending(): void {
  const { collection } = useAccount();
  useEffect(() => keepSending(collection), [collection]);

  const { data: me, dataUpdatedAt } = useMeQuery();
  const mayPost = me !== undefined && postsLeft(me) > 0;
  // At every reading of the account, as a refusal can come in just after the subscription.
  useEffect(() => {
    if (!mayPost) return;
    collection.queue.unpark(({ parking }) => parking?.state === "needsSubscription").catch(noop);
  }, [collection, mayPost, dataUpdatedAt]);
}

function useEvents(): void {
  const { collection, queryClient } = useAccount();
  const toast = useToast();
  useEffect(
    () =>
      collection.onEvent((event) => {
        if (event.type === "problem") return toast.show(event.message);
        void queryClient.invalidateQueries({ queryKey: meKey });
        void queryClient.invalidateQueries({ queryKey: ["stats"], refetchType: "all" });
      }),
    [collection, queryClient, toast],
  );
}

function useThumbnails(copy: Copy, syncedAt: number): void {
  const { storage, api } = useAccount();
  const keep = useMemo(() => thumbnailKeeper(storage.thumbnails, api.serverUrl), [storage, api]);
  useEffect(() => {
    if (!copy.isComplete) return;
    const pass = new AbortController();
    keep(carsOf(copy).all, pass.signal).catch(noop);
    return () => pass.abort();
  }, [keep, copy, syncedAt]);
}

/** Keeps the device and the server in step for as long as it is mounted. */
export function CollectionUpkeep(): null {
  const { collection } = useAccount();
  const { data: copy = EMPTY_COPY, dataUpdatedAt } = useQuery({
    ...collectionQuery(collection),
    refetchInterval: SYNC_INTERVAL_MS,
  });
  useSending();
  useEvents();
  useThumbnails(copy, dataUpdatedAt);
  useCatalogCovering(carsOf(copy).all);
  useEffect(() => void collection.photos.sweep().catch(noop), [collection]);
  return null;
}
