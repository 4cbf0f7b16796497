import { routes } from "@shelfpark/contract";
import type { ApiClient } from "../../api/client";
import { ApiError } from "../../api/errors";
import { explainFailedWrite } from "../storage/device";
import type { Storage } from "../storage/storage";
import { VALUE_PREFIX } from "../storage/storedValues";
import type { Change } from "./changes";
import { QUEUE_PREFIX } from "./queue";

// Shaped like the server's keys, so that the same schemas take both.
const LOCAL_MARK = "000000000000";
const LOCAL_KEYS = new RegExp(`${LOCAL_MARK}[0-9a-f]{20}`, "g");
const NOTE_PREFIX = "photo/";
const SPARED_MS = 24 * 60 * 60_000;

interface Note {
  touchedAt: number;
  uploadedAs?: string;
}

export function isLocalKey(key: string): boolean {
  return key.startsWith(LOCAL_MARK);
}

export function keptPhotoName(key: string): string {
  return `${key}.jpg`;
}

function localKeysIn(records: unknown[]): string[] {
  return [...new Set(JSON.stringify(records).match(LOCAL_KEYS))];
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
    const photo = await storage.photos.open(keptPhotoName(key));
    if (!photo)
      throw new ApiError(400, "photo_lost", "A photo is gone from this device. Replace it.");
    const file = await storage.filePart(photo.uri).finally(photo.close);
    const sent = await api.call(routes.uploadMedia, { body: { purpose: "car" }, file, onProgress });
    // A full device must not stop the upload: without the note, a retry only sends the photo again.
    await note(key, sent.key).catch(() => undefined);
    return sent.key;
  }

  return {
    async keep(uri) {
      const key = LOCAL_MARK + storage.newId().replace(/-/g, "").slice(LOCAL_MARK.length);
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
