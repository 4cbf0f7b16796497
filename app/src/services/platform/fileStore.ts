import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { createStore, delMany, get, keys, set } from "idb-keyval";
import { Platform } from "react-native";
import type { FileStore } from "../storage/device";

/** The system may empty "cache" when it runs short of room, and never "document". */
type Keeping = "document" | "cache";

/** Only names are ever stored, because iOS moves an app's folders at each update. */
function onPhone(place: string, keeping: Keeping): FileStore {
  const folder = new Directory(Paths[keeping], place);

  async function save(name: string, fill: (file: File) => Promise<unknown>): Promise<void> {
    // A file gets its place only once it is whole.
    const unfinished = new File(Paths.cache, `unfinished-${name}`);
    await fill(unfinished);
    folder.create({ intermediates: true, idempotent: true });
    await unfinished.move(new File(folder, name), { overwrite: true });
  }

  return {
    // `folder.list()` would block the screen while it makes an object for each of 10,000 files.
    names: async () => (folder.exists ? readDirectoryAsync(folder.uri) : []),
    copy: (name, uri) => save(name, (file) => new File(uri).copy(file, { overwrite: true })),
    download: (name, url) =>
      save(name, (file) => File.downloadFileAsync(url, file, { idempotent: true })),
    async open(name) {
      const { exists, uri } = new File(folder, name);
      return exists ? { uri, close: () => undefined } : undefined;
    },
    async remove(names) {
      for (const name of names) {
        const file = new File(folder, name);
        if (file.exists) file.delete();
      }
    },
  };
}

const LOADING_GRACE_MS = 5000;

function inBrowser(place: string, keeping: Keeping): FileStore {
  const store = createStore(place, "files");

  async function save(name: string, uri: string): Promise<void> {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
    // Bytes, since Safari's private windows store no Blob.
    const type = response.headers.get("Content-Type");
    await set(name, { type, bytes: await response.arrayBuffer() }, store);
    if (keeping === "document") void navigator.storage.persist();
  }

  return {
    names: () => keys<string>(store),
    copy: save,
    download: save,
    async open(name) {
      const file = await get<{ type: string; bytes: ArrayBuffer }>(name, store);
      if (!file) return undefined;
      const uri = URL.createObjectURL(new Blob([file.bytes], { type: file.type }));
      return { uri, close: () => setTimeout(() => URL.revokeObjectURL(uri), LOADING_GRACE_MS) };
    },
    remove: (names) => delMany(names, store),
  };
}

export const openFileStore = Platform.OS === "web" ? inBrowser : onPhone;
