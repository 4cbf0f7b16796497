import { isListed, searchableWords } from "@shelfpark/contract";
import type { Transaction } from "../db/database";
import { deleteListings, swapOwnerTokens, upsertListings, type Listing } from "../models/listings";
import type { UserRow } from "../models/users";
import type { CarChange, OpenCollection } from "./collection";

function ownerTokens({ country }: UserRow): string[] {
  return country ? [`country=${country}`] : [];
}

/** Brings the search index in step with cars that have just been written. */
export async function updateListings(
  { tx, owner }: OpenCollection,
  changes: CarChange[],
): Promise<void> {
  const listed: Listing[] = [];
  const unlistedIds: string[] = [];
  for (const { before, after } of changes) {
    if (after && isListed(after)) {
      const words = searchableWords([after.make, after.model, after.castingName, after.itemNumber]);
      listed.push({ carId: after.id, tokens: [...words, ...ownerTokens(owner)] });
    } else if (after && before?.listed) {
      unlistedIds.push(after.id);
    }
  }
  await upsertListings(tx, listed);
  await deleteListings(tx, unlistedIds);
}

/** Cars are found by their owner's country, so they move with the owner. */
export function relistOwner(tx: Transaction, before: UserRow, after: UserRow): Promise<void> {
  return swapOwnerTokens(tx, after.id, ownerTokens(before), ownerTokens(after));
}
