import { ApiError } from "../../api/errors";
import { isAboutCar, isDeletion, type Change } from "./changes";
import { deliver, type DeliveryParts } from "./delivery";
import type { Line } from "./queue";
import { RetriesUsedError, withRetries, type RetryParts } from "./retries";
import { dueSteps, withLaterEdits, type Step } from "./steps";
import type { CollectionEvent, Parking } from "./types";

// Settling redraws the collection, so a bulk edit settles about once a second, not once a car.
const BATCH_MS = 1000;

const FAILED: Parking = { state: "failed", reason: "Shelfpark couldn't take it just now." };
const DELETED: Parking = { state: "refused", reason: "This car was deleted on another device." };

interface SenderParts extends DeliveryParts, RetryParts {
  report(event: CollectionEvent): void;
  onBatchEnd(): void;
}

type Outcome = "done" | "overtaken" | Parking;

/** Throws again what holds for every change alike, which ends the flush and parks nothing. */
function judge({ report }: SenderParts, change: Change, error: unknown): Outcome {
  if (error instanceof RetriesUsedError) return FAILED;
  if (!(error instanceof ApiError)) throw error;
  if (error.status === 401 || error.code === "suspended") throw error;
  if (error.status === 404) return isAboutCar(change) && !isDeletion(change) ? DELETED : "done";
  if (!isAboutCar(change)) report({ type: "problem", message: error.message });
  return { state: error.status === 402 ? "needsSubscription" : "refused", reason: error.message };
}

function deliverOrMend(parts: SenderParts, step: Step): Promise<boolean> {
  return deliver(parts, step).catch((error: unknown) => {
    const mended = error instanceof ApiError && error.status === 400 && withLaterEdits(step);
    if (!mended) throw error;
    return deliver(parts, mended);
  });
}

async function sendBatch(parts: SenderParts, steps: Step[]): Promise<void> {
  const { cache, queue, report } = parts;
  const done: string[] = [];
  const parked: [Line, Parking][] = [];
  const deadline = Date.now() + BATCH_MS;
  for (const step of steps) {
    const outcome = await withRetries(parts, () => deliverOrMend(parts, step)).then(
      (hasArrived): Outcome => (hasArrived ? "done" : "overtaken"),
      (error: unknown) => judge(parts, step.change, error),
    );
    if (outcome === "done") done.push(...step.keys);
    else if (outcome !== "overtaken") parked.push([step.line, outcome]);
    if (outcome === "overtaken" || Date.now() > deadline) break;
  }

  await queue.park(parked);
  for (const [{ id }, { state }] of parked) {
    if (state === "needsSubscription") report({ type: "quotaReached", carId: id });
  }
  // A change leaves the queue only once the device's copy shows it. Until then it may be sent again.
  if (done.length > 0) await withRetries(parts, cache.pull);
  await queue.remove(done);
}

/** Sends until only parked changes are left. Fails if the server is out of reach. */
export async function sendQueue(parts: SenderParts): Promise<void> {
  const { queue } = parts;
  await queue.load();
  for (let due = dueSteps(queue.lines()); due.length > 0; due = dueSteps(queue.lines())) {
    await sendBatch(parts, due).finally(parts.onBatchEnd);
  }
}
