import { setImmediate as nextTurn } from "node:timers/promises";

const TURN_MS = 4;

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
