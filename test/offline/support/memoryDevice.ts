import { randomUUID } from "node:crypto";
import type { Device, FileStore } from "../../../app/src/services/storage/device";
import { createLock, type Lock } from "../../../app/src/utils/lock";

/** What outlasts a restart. A file is held as its data URI. */
export function newDisk() {
  return {
    texts: new Map<string, string>(),
    photos: new Map<string, string>(),
    thumbnails: new Map<string, string>(),
    locks: new Map<string, Lock>(),
    /** Runs ahead of each single write, and may throw: no batch is taken to be atomic. */
    before: (() => undefined) as (action: "set" | "remove", key: string) => void,
  };
}
export type Disk = ReturnType<typeof newDisk>;

export function failWhenFull(action: "set" | "remove") {
  if (action === "set") throw new Error("No space left on device");
}

export function deviceOn(disk: Disk): Device {
  const setIn = (held: Map<string, string>) => async (entries: [string, string][]) => {
    for (const [key, value] of entries) {
      disk.before("set", key);
      held.set(key, value);
    }
  };
  const removeFrom = (held: Map<string, string>) => async (keys: string[]) => {
    for (const key of keys) {
      disk.before("remove", key);
      held.delete(key);
    }
  };
  const files = (held: Map<string, string>): FileStore => ({
    names: async () => [...held.keys()],
    copy: (name, uri) => setIn(held)([[name, uri]]),
    download: (name, url) => setIn(held)([[name, url]]),
    open: async (name) => (held.has(name) ? { uri: held.get(name)!, close: () => {} } : undefined),
    remove: removeFrom(held),
  });

  return {
    texts: {
      keys: async () => [...disk.texts.keys()],
      get: async (keys) => keys.map((key) => disk.texts.get(key)),
      set: setIn(disk.texts),
      remove: removeFrom(disk.texts),
      watch: () => () => {},
    },
    photos: files(disk.photos),
    thumbnails: files(disk.thumbnails),
    lock: (name) => disk.locks.get(name) ?? disk.locks.set(name, createLock()).get(name)!,
    filePart: async (uri) => (await fetch(uri)).blob(),
    newId: randomUUID,
  };
}
