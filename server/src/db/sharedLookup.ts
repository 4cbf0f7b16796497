import { setImmediate as nextTurn } from "node:timers/promises";
import type { Database } from "./database";

interface Batch<Key, Value> {
  keys: Key[];
  values: Promise<Value[]>;
}

/**
 * Lookups that wait for a connection together share one query, so the busier the pool, the fewer
 * they cost. None joins a query that has been sent: each reads what was committed before it asked.
 */
export function sharedLookup<Key, Value>(
  selectEach: (db: Database, keys: Key[]) => Promise<Value[]>,
): (db: Database, key: Key) => Promise<Value | undefined> {
  const waiting = new WeakMap<Database, Batch<Key, Value>>();

  async function send(db: Database, keys: Key[]): Promise<Value[]> {
    const close = (): unknown => waiting.get(db)?.keys === keys && waiting.delete(db);
    await nextTurn();
    return db
      .connection()
      .execute((connection) => {
        close();
        return selectEach(connection, keys);
      })
      .finally(close);
  }

  return async (db, key) => {
    const keys: Key[] = [];
    const batch = waiting.get(db) ?? { keys, values: send(db, keys) };
    waiting.set(db, batch);
    const place = batch.keys.push(key) - 1;
    return (await batch.values)[place];
  };
}
