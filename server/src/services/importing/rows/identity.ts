import { hash } from "node:crypto";
import { nameKey, type SheetCar } from "@shelfpark/contract";
import type { RowIdentity } from "../../../db/tables/imports";
import type { Catalog } from "../catalog";
import type { Facts } from "../cells/reading";
import type { SheetRow } from "../files/sheet";

function digest(...parts: string[]): string {
  return hash("sha256", parts.join("\0"), "base64").slice(0, 22);
}

/** A name made only of signs or emoji has no key, and stands for itself. */
function keyOf(text: string | null): string {
  return text ? nameKey(text) || text : "";
}

export function identityOfExported(ownerId: string, carId: string, fingerprint = ""): RowIdentity {
  return { key: digest(ownerId, carId), manufacturer: null, scaleId: null, fingerprint };
}

export function identify(
  row: { source: SheetRow; car: SheetCar; facts: Facts; typedName: string },
  { ownerId, catalog }: { ownerId: string; catalog: Catalog },
): RowIdentity {
  const { source, car, facts, typedName } = row;
  const fingerprint = digest(...source.cells);
  if (facts.exportedId) return identityOfExported(ownerId, facts.exportedId, fingerprint);

  const manufacturer =
    facts.unlistedManufacturer ?? catalog.manufacturerWithId(car.manufacturerId)?.name;
  return {
    key: digest(ownerId, keyOf(typedName), keyOf(car.color), keyOf(car.itemNumber)),
    manufacturer: manufacturer ? keyOf(manufacturer) : null,
    scaleId: car.scaleId,
    fingerprint,
  };
}
