import { carState, isOffered } from "@shelfpark/contract";
import type { Transaction } from "../../db/database";
import type { CarRecord } from "../../db/tables/collections";
import { enqueue, type Job } from "../../jobs/job";
import { findOwnCars } from "../../models/cars/cars";
import { deleteWishes, insertWishes, selectWishers, type Wish } from "../../models/search/wishes";
import type { CarChange } from "../cars/collection";
import { notify } from "../social/notifications";
import { wishTokens } from "./searchTokens";

const WISHERS_PER_RUN = 200;

function wishOf(car: CarRecord | undefined): string | undefined {
  return car && carState(car) === "planned" && !car.removed ? wishTokens(car)[0] : undefined;
}

function wishesGrantedBy(car: CarRecord | undefined): string[] {
  return car && isOffered(car) ? wishTokens(car) : [];
}

export async function updateWishes(
  tx: Transaction,
  userId: string,
  changes: CarChange[],
): Promise<void> {
  const endedIds: string[] = [];
  const made: Wish[] = [];
  for (const { before, after } of changes) {
    const [previous, token] = [wishOf(before), wishOf(after)];
    // A deleted car takes its wish along.
    if (!after || token === previous) continue;
    if (previous) endedIds.push(after.id);
    if (token) made.push({ carId: after.id, userId, token });
  }
  await deleteWishes(tx, endedIds);
  await insertWishes(tx, made);
}

interface Offer {
  sellerId: string;
  carId: string;
  /** The last wisher whom an earlier run told. */
  toldUpTo?: string;
}

/** Tells some of a car's wishers, and leaves the rest to a further run. */
export const alertWishersJob: Job<Offer> = {
  name: "alertWishers",
  run: ({ db }, { sellerId, carId, toldUpTo }) =>
    db.transaction().execute(async (tx) => {
      const [car] = await findOwnCars(tx, sellerId, [carId]);
      const wishers = await selectWishers(tx, wishesGrantedBy(car), toldUpTo, WISHERS_PER_RUN);
      await notify(tx, wishers, { type: "wishlist", actorId: sellerId, targetId: carId });
      if (wishers.length === WISHERS_PER_RUN) {
        await enqueue(tx, alertWishersJob, { sellerId, carId, toldUpTo: wishers.at(-1) });
      }
    }),
};

/** The seller waits for no wisher, however many there are. */
export async function queueWishlistAlerts(
  tx: Transaction,
  sellerId: string,
  changes: CarChange[],
): Promise<void> {
  const offers = changes.flatMap(({ before, after }) => {
    const announced = wishesGrantedBy(before);
    const isNews = wishesGrantedBy(after).some((wish) => !announced.includes(wish));
    return after && isNews ? { sellerId, carId: after.id } : [];
  });
  await enqueue(tx, alertWishersJob, ...offers);
}
