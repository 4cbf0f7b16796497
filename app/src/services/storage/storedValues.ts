import { createSignal } from "../../utils/signal";
import type { Storage } from "./storage";

export const VALUE_PREFIX = "value/";

/** Small values, all held in memory so that a screen has them at its first render. */
export interface StoredValues {
  get(name: string): unknown;
  /** Takes effect at once, and resolves when it is on the device. `undefined` removes the value. */
  set(name: string, value: unknown): Promise<void>;
  /** Reads the given records, or all, from the device. */
  load(keys?: string[]): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function openStoredValues(storage: Storage): StoredValues {
  const values = new Map<string, unknown>();
  const changed = createSignal();

  return {
    subscribe: changed.subscribe,
    get: (name) => values.get(VALUE_PREFIX + name),
    set(name, value) {
      const key = VALUE_PREFIX + name;
      values.set(key, value);
      changed.emit();
      return value === undefined ? storage.remove([key]) : storage.write([[key, value]]);
    },
    async load(keys) {
      const own =
        keys?.filter((key) => key.startsWith(VALUE_PREFIX)) ?? (await storage.keys(VALUE_PREFIX));
      const stored = await storage.read(own);
      for (const key of own) values.set(key, stored.get(key));
      changed.emit();
    },
  };
}
