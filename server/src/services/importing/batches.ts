import { setImmediate as nextTurn } from "node:timers/promises";

const BATCH_SIZE = 500;

/** Gives a long list in parts, and lets other requests be served between them. */
export async function* batchesOf<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await nextTurn();
    yield items.slice(start, start + BATCH_SIZE);
  }
}
