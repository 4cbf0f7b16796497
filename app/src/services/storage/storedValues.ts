import { createSignal } from "../../utils/signal";
import type { Storage } from "./storage";

export const VALUE_PREFIX = "value/";

type Change<Value = unknown> = (value: Value | undefined) => Value;

/** Small values, all held in memory so that a screen has them at its first render. */
export interface StoredValues {
  get(name: string): unknown;
  /** Takes effect at once, and resolves when it is on the device. `undefined` removes the value. */
  set(name: string, value: unknown): Promise<void>;
  /** Like `set`, but `change` runs again on what the device holds, so it undoes no other tab's. */
  update<Value>(name: string, change: Change<Value>): Promise<void>;
  /** Reads the given records, or all, from the device. */
  load(keys?: string[]): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function openStoredValues(storage: Storage): StoredValues {
  const values = new Map<string, unknown>();
  const changed = createSignal();
  const lock = storage.lock("values");
  const unwritten = new Map<string, Change[]>();
  let lastUpdate: Promise<unknown> = Promise.resolve();

  const unwrittenOf = (key: string): Change[] => unwritten.get(key) ?? [];
  const withUnwritten = (key: string, stored: unknown): unknown =>
    unwrittenOf(key).reduce((value, change) => change(value), stored);

  function show(key: string, value: unknown): void {
    values.set(key, value);
    changed.emit();
  }

  async function writeChanges(key: string): Promise<void> {
    const value = withUnwritten(key, await storage.readOne(key));
    const count = unwrittenOf(key).length;
    await storage.write([[key, value]]);
    unwritten.set(key, unwrittenOf(key).slice(count));
  }

  return {
    subscribe: changed.subscribe,
    get: (name) => values.get(VALUE_PREFIX + name),
    async set(name, value) {
      const key = VALUE_PREFIX + name;
      show(key, value);
      // Or a kill could find a draft ended, and its message not yet in the outbox.
      await lastUpdate;
      await (value === undefined ? storage.remove([key]) : storage.write([[key, value]]));
    },
    update(name, change) {
      const key = VALUE_PREFIX + name;
      unwritten.set(key, [...unwrittenOf(key), change as Change]);
      const writing = lock(() => writeChanges(key));
      lastUpdate = writing.catch(() => undefined);
      show(key, (change as Change)(values.get(key)));
      return writing;
    },
    async load(keys) {
      const own =
        keys?.filter((key) => key.startsWith(VALUE_PREFIX)) ?? (await storage.keys(VALUE_PREFIX));
      await lock(async () => {
        const stored = await storage.read(own);
        for (const key of own) values.set(key, withUnwritten(key, stored.get(key)));
      });
      changed.emit();
    },
  };
}
