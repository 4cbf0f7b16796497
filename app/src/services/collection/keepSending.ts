import { onlineManager } from "@tanstack/react-query";
import type { Collection } from "./collection";
import { hasFailed } from "./queue";
import { dueSteps } from "./steps";

const PAUSE_MS = 5000;

/** Flushes now, after each change and on each reconnect. Gives the function that stops. */
export function keepSending({ queue, flush }: Collection): () => void {
  let isFlushing = false;

  function flushIfDue(): void {
    if (isFlushing || !onlineManager.isOnline() || dueSteps(queue.lines()).length === 0) return;
    isFlushing = true;
    flush()
      .finally(() => (isFlushing = false))
      // A flush that was cut off has lost nothing, and the timer starts the next.
      .then(flushIfDue, () => undefined);
  }

  function startAfresh(): void {
    if (!onlineManager.isOnline()) return;
    queue
      .load()
      .then(() => queue.unpark(hasFailed))
      .then(flushIfDue, flushIfDue);
  }

  const timer = setInterval(flushIfDue, PAUSE_MS);
  const stops = [queue.subscribe(flushIfDue), onlineManager.subscribe(startAfresh)];
  startAfresh();
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
