import { setImmediate as nextTurn } from "node:timers/promises";

const BATCH_SIZE = 500;
const TURN_MS = 4;

/** Gives a long list in parts that suit one statement each. */
export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** Works through a long list, and lets other requests be served every few milliseconds. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  work: (item: Item) => unknown,
): Promise<void> {
  let turnEnd = 0;
  for (const item of items) {
    if (performance.now() > turnEnd) {
      await nextTurn();
      turnEnd = performance.now() + TURN_MS;
    }
    work(item);
  }
}
