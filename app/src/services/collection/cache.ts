import { routes, type SyncPage } from "@shelfpark/contract";
import type { QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../../api/client";
import { createLock } from "../../utils/lock";
import { createSignal } from "../../utils/signal";
import type { Storage } from "../storage/storage";
import { applyPage } from "./chunks";
import { EMPTY_COPY, readCopy, writeCopy, type Copy } from "./storedCopy";
import type { CollectionEvent } from "./types";

export const collectionKey = ["collection"] as const;

const NOT_KEPT = "This device is full, so your latest changes won't show offline. Free some space.";

/** The server's side of the collection: in react-query's cache, and on the device. */
export interface Cache {
  copy(): Copy;
  /** Resolves once the device's copy has been read. */
  restore(): Promise<void>;
  /** Takes over the copy that another tab has stored. */
  reread(): Promise<void>;
  /** Fetches all that the server had when this was called. */
  pull(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

interface CacheParts {
  api: ApiClient;
  storage: Storage;
  queryClient: QueryClient;
  report(event: CollectionEvent): void;
}

function advance(copy: Copy, page: SyncPage, newId: () => string): Copy {
  const before = page.reset ? EMPTY_COPY : copy;
  return {
    cursor: page.cursor,
    albums: page.albums ?? before.albums,
    chunks: applyPage(before.chunks, page, newId),
    isComplete: before.isComplete || !page.hasMore,
  };
}

export function openCache({ api, storage, queryClient, report }: CacheParts): Cache {
  queryClient.setQueryDefaults(collectionKey, { gcTime: Infinity, structuralSharing: false });
  const changed = createSignal();
  const oneAtATime = createLock();
  let restoring: Promise<void> | undefined;
  let isStored = true;

  const copy = (): Copy => queryClient.getQueryData(collectionKey) ?? EMPTY_COPY;

  function show(next: Copy): void {
    queryClient.setQueryData(collectionKey, next);
    changed.emit();
  }

  // An unreadable copy has no cursor, so the next pull downloads everything.
  const restore = (): Promise<void> =>
    (restoring ??= readCopy(storage, [], show).then(show, () => show(EMPTY_COPY)));

  async function reread(): Promise<void> {
    await restore();
    const stored = await readCopy(storage, copy().chunks).catch(() => EMPTY_COPY);
    // What a full device holds is older than this one.
    if (!isStored || !stored.isComplete || stored.cursor === copy().cursor) return;
    show(stored);
    report({ type: "synced" });
  }

  // A full device must not stop syncing, which is what empties the queue.
  async function store(): Promise<void> {
    try {
      await writeCopy(storage, copy());
      isStored = true;
    } catch {
      if (isStored) report({ type: "problem", message: NOT_KEPT });
      isStored = false;
    }
  }

  async function pullPage(): Promise<SyncPage> {
    const before = copy();
    const page = await api.call(routes.sync, { query: { cursor: before.cursor } });
    const hasNews = page.cursor !== before.cursor || !before.isComplete;
    if (hasNews) show(advance(before, page, storage.newId));
    if (hasNews || !isStored) await store();
    if (hasNews && !page.hasMore) report({ type: "synced" });
    return page;
  }

  async function pullAll(): Promise<void> {
    await restore();
    while ((await pullPage()).hasMore);
  }

  return { copy, restore, reread, pull: () => oneAtATime(pullAll), subscribe: changed.subscribe };
}
