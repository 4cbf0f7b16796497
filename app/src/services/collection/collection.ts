import type { QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../../api/client";
import { createSignal } from "../../utils/signal";
import type { Storage } from "../storage/storage";
import { openCache, type Cache } from "./cache";
import { openKeptPhotos, type KeptPhotos } from "./keptPhotos";
import { openQueue, type Queue } from "./queue";
import { sendQueue } from "./sender";
import type { CollectionEvent } from "./types";
import { buildView, type View } from "./view";

// Each step redraws the collection.
const PROGRESS_STEPS = 5;

export interface Collection {
  ownerId: string;
  cache: Cache;
  queue: Queue;
  photos: KeptPhotos;
  newId(): string;
  view(): View;
  subscribe(listener: () => void): () => void;
  onEvent(listener: (event: CollectionEvent) => void): () => void;
  /** Sends what is queued, after any flush that is under way in this or another tab. */
  flush(): Promise<void>;
}

interface CollectionOptions {
  ownerId: string;
  api: ApiClient;
  storage: Storage;
  queryClient: QueryClient;
  wait(milliseconds: number): Promise<unknown>;
}

export function openCollection(options: CollectionOptions): Collection {
  const { ownerId, api, storage } = options;
  const events = createSignal<CollectionEvent>();
  const changed = createSignal();
  const cache = openCache({ ...options, report: events.emit });
  const queue = openQueue(storage, cache.reread);
  const photos = openKeptPhotos(storage, api);
  const progress = new Map<string, number>();

  const viewAfter = (before?: View): View =>
    buildView(
      { serverUrl: api.serverUrl, copy: cache.copy(), lines: queue.lines(), progress },
      before,
    );
  let view = viewAfter();

  function redraw(): void {
    view = viewAfter(view);
    changed.emit();
  }
  cache.subscribe(redraw);
  queue.subscribe(redraw);

  function onProgress(carId: string, fraction: number): void {
    const rounded = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress.get(carId) === rounded) return;
    progress.set(carId, rounded);
    redraw();
  }

  function onBatchEnd(): void {
    if (progress.size === 0) return;
    progress.clear();
    redraw();
  }

  const parts = { ...options, cache, queue, photos, onProgress, onBatchEnd, report: events.emit };
  return {
    ownerId,
    cache,
    queue,
    photos,
    newId: storage.newId,
    view: () => view,
    subscribe: changed.subscribe,
    onEvent: events.subscribe,
    flush: () => storage.lock("send")(() => sendQueue(parts)),
  };
}
