import { nameKey, OTHER_MANUFACTURER_ID } from "@shelfpark/contract";
import type { Transaction } from "../../db/database";
import type { CarRecord } from "../../db/tables/collections";
import { holdCatalog } from "../../models/catalog/catalogWrites";
import { findListedNames } from "../../models/catalog/waitingCars";
import type { CarChange } from "../cars/collection";

/** The name that a car waits for. It stops waiting once its owner picks a real manufacturer. */
export function awaitedKey({ manufacturerId, requestedManufacturer }: CarRecord): string | null {
  const isUnplaced = manufacturerId === null || manufacturerId === OTHER_MANUFACTURER_ID;
  return isUnplaced && requestedManufacturer ? nameKey(requestedManufacturer) : null;
}

/** Puts each car whose requested manufacturer is listed by now under that manufacturer. */
export async function placeWaitingCars(
  tx: Transaction,
  changes: CarChange[],
): Promise<CarChange[]> {
  const keys = new Set(changes.flatMap(({ after }) => (after && awaitedKey(after)) ?? []));
  if (keys.size === 0) return changes;

  await holdCatalog(tx);
  const listed = await findListedNames(tx, [...keys]);
  return changes.map((change) => {
    const { after } = change;
    const manufacturerId = after && listed.get(awaitedKey(after) ?? "");
    if (!manufacturerId) return change;
    return { ...change, after: { ...after, manufacturerId, requestedManufacturer: null } };
  });
}
