import { postsLeft, type AlbumInfo } from "@shelfpark/contract";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";
import { useMe } from "../../api/me";
import { useAccount } from "../account";
import { actionsOn, type CollectionActions } from "./actions";
import { collectionKey } from "./cache";
import type { Collection } from "./collection";
import { hasFailed } from "./queue";
import type { Copy } from "./storedCopy";
import type { Refusal, Shelf, ShelfCar } from "./types";
import type { View } from "./view";

export function collectionQuery({ cache }: Collection): UseQueryOptions<Copy> {
  return { queryKey: collectionKey, queryFn: () => cache.pull().then(cache.copy), staleTime: 0 };
}

function useView<Part>(select: (view: View) => Part): Part {
  const { collection } = useAccount();
  return useSyncExternalStore(collection.subscribe, () => select(collection.view()));
}

/** `error` says why the first download hasn't finished. A complete shelf has none. */
export function useShelf(): Shelf & { error: Error | null } {
  const shelf = useView((view) => view.shelf);
  const query = useQuery({ ...collectionQuery(useAccount().collection), enabled: false });
  const error = shelf.isComplete ? null : query.error;
  return useMemo(() => ({ ...shelf, error }), [shelf, error]);
}

export function useShelfCar(id: string | undefined): ShelfCar | undefined {
  return useView((view) => (id ? view.car(id) : undefined));
}

export function useAlbums(): AlbumInfo[] {
  return useView((view) => view.shelf.albums);
}

export function useQueuedPosts(): number {
  return useView((view) => view.queuedPosts);
}

/** After the posts that are queued. Infinity for a subscriber. */
export function usePostsLeft(): number {
  return Math.max(0, postsLeft(useMe()) - useQueuedPosts());
}

/** How many cars, albums and requests have changes that the server lacks. */
export function useUnsentCount(): number {
  return useView((view) => view.unsentCount);
}

/** The names of the manufacturers whose requests are not sent yet. */
export function useQueuedRequests(): string[] {
  return useView((view) => view.requestedNames);
}

export function useRefusals(): Refusal[] {
  return useView((view) => view.refusals);
}

/** `sync` fetches what changed on the server and gives failed uploads another go. */
export function useCollection(): CollectionActions & { sync(): Promise<void> } {
  const { collection, queryClient } = useAccount();
  const { defaultCurrency } = useMe();
  return useMemo(
    () => ({
      ...actionsOn(collection, defaultCurrency),
      async sync() {
        await collection.queue.unpark(hasFailed);
        await queryClient.refetchQueries({ queryKey: collectionKey });
      },
    }),
    [collection, queryClient, defaultCurrency],
  );
}
