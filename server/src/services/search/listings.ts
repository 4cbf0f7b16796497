import { isListed, isOffered } from "@shelfpark/contract";
import type { Transaction } from "../../db/database";
import type { CarRecord } from "../../db/tables/collections";
import {
  deleteListings,
  swapOwnerTokens,
  upsertListings,
  type Feed,
  type Listing,
} from "../../models/search/listings";
import type { UserRow } from "../../models/accounts/users";
import type { CarChange, OpenCollection } from "../cars/collection";
import { carTokens, ownerTokens, wishTokens } from "./searchTokens";
import { queueWishlistAlerts, updateWishes } from "./wishes";

async function updateFeed(
  tx: Transaction,
  feed: Feed,
  changes: CarChange[],
  belongs: (car: CarRecord) => boolean,
  tokensOf: (car: CarRecord) => string[],
): Promise<void> {
  const shown: Listing[] = [];
  const withdrawnIds: string[] = [];
  for (const { before, after } of changes) {
    if (after && belongs(after)) shown.push({ carId: after.id, tokens: tokensOf(after) });
    else if (after && before && belongs(before)) withdrawnIds.push(after.id);
  }
  await upsertListings(tx, feed, shown);
  await deleteListings(tx, feed, withdrawnIds);
}

/** Brings the search index and the wishlists in step with cars that have just been written. */
export async function updateListings(
  { tx, owner }: OpenCollection,
  changes: CarChange[],
): Promise<void> {
  const tokensOf = (car: CarRecord): string[] => [...carTokens(car), ...ownerTokens(owner)];
  await updateFeed(tx, "listings", changes, isListed, tokensOf);
  await updateFeed(tx, "offers", changes, isOffered, (car) => [
    ...tokensOf(car),
    ...wishTokens(car),
  ]);
  await updateWishes(tx, owner.id, changes);
  await queueWishlistAlerts(tx, owner.id, changes);
}

/** Cars are found by their owner's country, so they move with the owner. */
export function relistOwner(tx: Transaction, before: UserRow, after: UserRow): Promise<void> {
  return swapOwnerTokens(tx, after.id, ownerTokens(before), ownerTokens(after));
}
