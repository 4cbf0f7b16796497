import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, delMany, getMany, keys as allKeys, setMany } from "idb-keyval";
import { Platform } from "react-native";
import type { TextStore } from "../storage/device";

// Android writes an entry of over 2 MB, but then fails every read that includes it.
const MAX_ENTRY_CHARACTERS = 600_000;
// `multiGet` compares each key with every other, and a bulk edit queues thousands.
const KEYS_PER_READ = 500;

function onPhone(place: string): TextStore {
  const prefix = `${place}/`;
  const placed = (keys: string[]): string[] => keys.map((key) => prefix + key);
  return {
    async keys() {
      const own = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return own.map((key) => key.slice(prefix.length));
    },
    async get(keys) {
      const texts: (string | null)[] = [];
      for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
        const found = await AsyncStorage.multiGet(placed(keys.slice(start, start + KEYS_PER_READ)));
        texts.push(...found.map(([, text]) => text));
      }
      return texts;
    },
    async set(entries) {
      if (entries.some(([, text]) => text.length > MAX_ENTRY_CHARACTERS)) {
        throw new Error("An entry is too large to be read back.");
      }
      await AsyncStorage.multiSet(entries.map(([key, text]) => [prefix + key, text]));
    },
    remove: (keys) => AsyncStorage.multiRemove(placed(keys)),
    // A phone runs one copy of the app, so nothing else writes.
    watch: () => () => undefined,
  };
}

/** In a browser async-storage holds only five million characters. */
function inBrowser(place: string): TextStore {
  const store = createStore(place, "texts");
  const otherTabs = new BroadcastChannel(place);
  return {
    keys: () => allKeys<string>(store),
    get: (keys) => getMany<string | undefined>(keys, store),
    async set(entries) {
      await setMany(entries, store);
      otherTabs.postMessage(entries.map(([key]) => key));
    },
    async remove(keys) {
      await delMany(keys, store);
      otherTabs.postMessage(keys);
    },
    watch(listener) {
      const hear = ({ data }: MessageEvent<string[]>): void => listener(data);
      otherTabs.addEventListener("message", hear);
      return () => otherTabs.removeEventListener("message", hear);
    },
  };
}

export const openTextStore = Platform.OS === "web" ? inBrowser : onPhone;
