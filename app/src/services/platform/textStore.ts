import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, delMany, getMany, keys as allKeys, setMany } from "idb-keyval";
import { Platform } from "react-native";
import type { TextStore } from "../storage/device";

function onPhone(place: string): TextStore {
  const prefix = `${place}/`;
  const placed = (keys: string[]): string[] => keys.map((key) => prefix + key);
  return {
    async keys() {
      const own = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return own.map((key) => key.slice(prefix.length));
    },
    get: async (keys) => (await AsyncStorage.multiGet(placed(keys))).map(([, text]) => text),
    set: (entries) => AsyncStorage.multiSet(entries.map(([key, text]) => [prefix + key, text])),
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
