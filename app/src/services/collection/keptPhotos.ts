import { routes } from "@shelfpark/contract";
import type { ApiClient } from "../../api/client";
import { explainFailedWrite } from "../storage/device";
import type { Storage } from "../storage/storage";
import { VALUE_PREFIX } from "../storage/storedValues";
import { uploadKeptPhoto } from "../uploadKeptPhoto";
import type { Change } from "./changes";
import { keptPhotoName, localKeyFrom, localKeysIn } from "./localKeys";
import { QUEUE_PREFIX } from "./queue";

const NOTE_PREFIX = "photo/";
const SPARED_MS = 24 * 60 * 60_000;

interface Note {
  touchedAt: number;
  uploadedAs?: string;
}

/** Photos taken on this device, each under a local key. */
export interface KeptPhotos {
  keep(uri: string): Promise<string>;
  /** Leaves a photo that a queued change has, or had. */
  drop(key: string): Promise<void>;
  /** Gives the server's key, and uploads only if that isn't known yet. */
  upload(key: string, onProgress: (fraction: number) => void): Promise<string>;
  forgetUpload(key: string): Promise<void>;
  /** Deletes the uploads made for changes that will never be sent. The server sweeps any it misses. */
  withdraw(changes: Change[]): Promise<void>;
  /** Removes what no change or draft names, after a day in which an open form may still hold it. */
  sweep(): Promise<void>;
}

export function openKeptPhotos(storage: Storage, api: ApiClient): KeptPhotos {
  async function note(key: string, uploadedAs?: string): Promise<void> {
    await storage.write([
      [NOTE_PREFIX + key, { touchedAt: Date.now(), uploadedAs } satisfies Note],
    ]);
  }

  async function uploadedKey(key: string): Promise<string | undefined> {
    return (await storage.readOne<Note>(NOTE_PREFIX + key))?.uploadedAs;
  }

  async function keysNamedIn(prefix: string): Promise<string[]> {
    return localKeysIn([...(await storage.readAll(prefix)).values()]);
  }

  async function remove(keys: string[]): Promise<void> {
    await storage.photos.remove(keys.map(keptPhotoName));
    await storage.remove(keys.map((key) => NOTE_PREFIX + key));
  }

  async function send(key: string, onProgress: (fraction: number) => void): Promise<string> {
    const sentKey = await uploadKeptPhoto({ api, storage }, "car", key, onProgress);
    // A full device must not stop the upload: without the note, a retry only sends the photo again.
    await note(key, sentKey).catch(() => undefined);
    return sentKey;
  }

  return {
    async keep(uri) {
      const key = localKeyFrom(storage.newId());
      await note(key);
      await storage.photos.copy(keptPhotoName(key), uri).catch(explainFailedWrite);
      return key;
    },
    async drop(key) {
      const isNeeded = (await keysNamedIn(QUEUE_PREFIX)).includes(key) || (await uploadedKey(key));
      if (!isNeeded) await remove([key]);
    },
    upload: async (key, onProgress) => (await uploadedKey(key)) ?? send(key, onProgress),
    forgetUpload: (key) => note(key),
    async withdraw(changes) {
      for (const localKey of localKeysIn(changes)) {
        const key = await uploadedKey(localKey);
        if (key) await api.call(routes.deleteMedia, { params: { key } }).catch(() => undefined);
      }
    },
    async sweep() {
      // In the order that a photo moves in, or one that is being saved could be seen in neither.
      const drafted = await keysNamedIn(VALUE_PREFIX);
      const named = new Set([...drafted, ...(await keysNamedIn(QUEUE_PREFIX))]);
      const old = [...(await storage.readAll<Note>(NOTE_PREFIX))]
        .filter(([, { touchedAt }]) => Date.now() - touchedAt > SPARED_MS)
        .map(([noteKey]) => noteKey.slice(NOTE_PREFIX.length));
      await remove(old.filter((key) => !named.has(key)));
    },
  };
}
