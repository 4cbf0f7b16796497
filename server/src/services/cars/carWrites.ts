import {
  FREE_POSTS,
  fromCents,
  isCounted,
  isListed,
  isPosted,
  MAX_UNPOSTED_CARS,
  postsLeft,
  worthInCents,
} from "@shelfpark/contract";
import { batchesOf } from "../../db/batches";
import type { Tables } from "../../db/tables";
import type { CarRecord } from "../../db/tables/collections";
import { ApiError, RuleError } from "../../errors";
import {
  deleteCars,
  findOwnCars,
  insertCars,
  updateCars,
  type CarColumns,
  type CarRow,
} from "../../models/cars/cars";
import { refreshChatsAbout } from "../../models/chat/chatChanges";
import { addToTotals, writeSnapshots } from "../../models/cars/totals";
import { updateUser, type UserRow } from "../../models/accounts/users";
import { placeWaitingCars } from "../catalog/awaitedManufacturers";
import { prepareColumns } from "./carColumns";
import type { CarChange, OpenCollection } from "./collection";
import { updateListings } from "../search/listings";
import { attachMedia, discardMedia } from "../media/media";
import { updateCollectionScores } from "../community/rankings";

function netCount(changes: CarChange[], test: (car: CarRecord) => boolean): number {
  const one = (car: CarRecord | undefined): number => Number(car !== undefined && test(car));
  return changes.reduce((sum, { before, after }) => sum + one(after) - one(before), 0);
}

type Counters = Pick<UserRow, "postCount" | "unpostedCarCount" | "carCount" | "listedCarCount">;

/** Refuses changes that would take the owner past a limit. */
function countersAfter(owner: UserRow, changes: CarChange[]): Counters {
  // A deletion gives no post back.
  const newPosts = netCount(
    changes.filter(({ after }) => after),
    isPosted,
  );
  if (newPosts > postsLeft(owner)) {
    const message = `You've used your ${FREE_POSTS} free posts. Subscribe to add more cars.`;
    throw new ApiError(402, "quota_reached", message);
  }
  const unpostedCarCount = owner.unpostedCarCount + netCount(changes, (car) => !isPosted(car));
  if (unpostedCarCount > MAX_UNPOSTED_CARS) {
    const limit = MAX_UNPOSTED_CARS.toLocaleString("en");
    throw new RuleError("too_many_unposted", `An account holds up to ${limit} cars with no photo.`);
  }
  return {
    unpostedCarCount,
    postCount: owner.postCount + newPosts,
    carCount: owner.carCount + netCount(changes, isCounted),
    listedCarCount: owner.listedCarCount + netCount(changes, isListed),
  };
}

async function updatePhotos({ tx, owner }: OpenCollection, changes: CarChange[]): Promise<void> {
  const onlyIn = (car?: CarRecord, other?: CarRecord): string[] =>
    car?.photoKeys.filter((key) => !other?.photoKeys.includes(key)) ?? [];

  for (const { before, after } of changes) {
    if (!after) continue;
    await attachMedia(
      tx,
      { id: after.id, ownerId: owner.id, purpose: "car" },
      onlyIn(after, before),
    );
  }
  await discardMedia(
    tx,
    changes.flatMap(({ before, after }) => onlyIn(before, after)),
  );
}

/** A chat's card for this car would now show what is out of sight, or an old price. */
function outdatesCard({ before, after }: CarChange): boolean {
  if (!before?.listed) return false;
  if (!after || !isListed(after)) return true;
  return after.forSale !== before.forSale || after.askingPrice !== before.askingPrice;
}

async function updateRows(collection: OpenCollection, changes: CarChange[]): Promise<void> {
  const toColumns = await prepareColumns(
    collection,
    changes.flatMap(({ after }) => after ?? []),
  );
  const added: CarColumns[] = [];
  const edited: CarColumns[] = [];
  const deletedIds: string[] = [];
  for (const { before, after } of changes) {
    if (after) (before ? edited : added).push(toColumns(after, before));
    else if (before) deletedIds.push(before.id);
  }
  await insertCars(collection.tx, added);
  await updateCars(collection.tx, edited);
  await deleteCars(collection.tx, deletedIds, collection.revision);
}

function changeInTotals(userId: string, changes: CarChange[]): Tables["collectionTotals"][] {
  const byCurrency = new Map<string, { cents: bigint; carCount: number }>();
  const add = (car: CarRecord | undefined, sign: 1 | -1): void => {
    if (!car || !isCounted(car)) return;
    const { cents, carCount } = byCurrency.get(car.currency) ?? { cents: 0n, carCount: 0 };
    byCurrency.set(car.currency, {
      cents: cents + BigInt(sign) * worthInCents(car),
      carCount: carCount + sign,
    });
  };
  for (const { before, after } of changes) {
    add(before, -1);
    add(after, 1);
  }
  return [...byCurrency].map(([currency, { cents, carCount }]) => ({
    userId,
    currency,
    totalValue: fromCents(cents),
    carCount,
  }));
}

async function writeBatch(collection: OpenCollection, changes: CarChange[]): Promise<void> {
  const { tx, owner } = collection;
  await updatePhotos(collection, changes);
  // While a deleted car's messages still point to it.
  await refreshChatsAbout(
    tx,
    changes.filter(outdatesCard).flatMap(({ before }) => before?.id ?? []),
  );
  await updateRows(collection, changes);
  await addToTotals(tx, changeInTotals(owner.id, changes));
  await updateListings(collection, changes);
  await updateCollectionScores(collection, changes);
}

/**
 * The one way that cars are added, changed and deleted. It keeps the quota, counters, photos,
 * totals, snapshot and search index in step, at a cost that the collection's size has no part in.
 */
export async function writeCarBatches(
  collection: OpenCollection,
  batches: Iterable<CarChange[]> | AsyncIterable<CarChange[]>,
): Promise<void> {
  const { tx, owner, revision } = collection;
  let counters: Counters | undefined;
  for await (const asked of batches) {
    const changes = await placeWaitingCars(tx, asked);
    counters = countersAfter({ ...owner, ...counters }, changes);
    await writeBatch(collection, changes);
  }
  if (!counters) return;
  // Once: each new car's foreign key check walks every version of this row that the transaction made.
  collection.owner = await updateUser(tx, owner.id, { ...counters, revision });
  await writeSnapshots(tx, [owner.id]);
}

export function writeCars(collection: OpenCollection, changes: CarChange[]): Promise<void> {
  return writeCarBatches(collection, [changes]);
}

/** For any number of the owner's cars, of which only a batch is in memory at a time. */
export function changeCars(
  collection: OpenCollection,
  carIds: string[],
  toChange: (car: CarRow) => CarChange,
): Promise<void> {
  async function* batches(): AsyncIterable<CarChange[]> {
    for (const ids of batchesOf(carIds)) {
      yield (await findOwnCars(collection.tx, collection.owner.id, ids)).map(toChange);
    }
  }
  return writeCarBatches(collection, batches());
}
