import { isListed } from "@shelfpark/contract";
import type { Transaction } from "../../db/database";
import {
  deleteListings,
  swapOwnerTokens,
  upsertListings,
  type Listing,
} from "../../models/search/listings";
import type { UserRow } from "../../models/accounts/users";
import type { CarChange, OpenCollection } from "../cars/collection";
import { carTokens, ownerTokens } from "./searchTokens";
import { queueWishlistAlerts, updateWishes } from "./wishes";

/** Brings the search index and the wishlists in step with cars that have just been written. */
export async function updateListings(
  { tx, owner }: OpenCollection,
  changes: CarChange[],
): Promise<void> {
  const listed: Listing[] = [];
  const unlistedIds: string[] = [];
  for (const { before, after } of changes) {
    if (after && isListed(after)) {
      listed.push({ carId: after.id, tokens: [...carTokens(after), ...ownerTokens(owner)] });
    } else if (after && before?.listed) {
      unlistedIds.push(after.id);
    }
  }
  await upsertListings(tx, listed);
  await deleteListings(tx, unlistedIds);
  await updateWishes(tx, owner.id, changes);
  await queueWishlistAlerts(tx, owner.id, changes);
}

/** Cars are found by their owner's country, so they move with the owner. */
export function relistOwner(tx: Transaction, before: UserRow, after: UserRow): Promise<void> {
  return swapOwnerTokens(tx, after.id, ownerTokens(before), ownerTokens(after));
}
