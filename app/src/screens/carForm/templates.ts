import type { CarFields, CarPatch } from "@shelfpark/contract";
import type { Catalog } from "../../api/catalog";

/** What all copies of a release have in common, whoever owns them. */
const RELEASE_FIELDS = [
  "manufacturerId",
  "scaleId",
  "make",
  "model",
  "year",
  "series",
  "castingName",
  "color",
  "packaging",
  "itemNumber",
  "releaseYear",
  "chaseKind",
  "variation",
] as const;

type Release = Pick<CarFields, (typeof RELEASE_FIELDS)[number]>;

function pick<From, Name extends keyof From>(from: From, names: readonly Name[]): Pick<From, Name> {
  return Object.fromEntries(names.map((name) => [name, from[name]])) as Pick<From, Name>;
}

/** A new car can't take a manufacturer that has left the list. */
function releaseOf(car: Release, { manufacturersById }: Catalog): Release {
  const isInactive = manufacturersById.get(car.manufacturerId ?? "")?.active === false;
  return { ...pick(car, RELEASE_FIELDS), ...(isInactive && { manufacturerId: null }) };
}

/** What "Save and add another" keeps. */
export function nextInSeries(car: CarFields): CarPatch {
  return pick(car, ["manufacturerId", "requestedManufacturer", "scaleId", "series", "packaging"]);
}

/** What "Add one like this" starts from. A private car's copy must not turn public unasked. */
export function anotherLike(car: CarFields, catalog: Catalog): CarPatch {
  return { ...releaseOf(car, catalog), ...pick(car, ["requestedManufacturer", "private"]) };
}

/** What "Add to wishlist" saves: no prices, notes or photos. */
export function wishFor(car: Release, catalog: Catalog): Release & { owned: false } {
  return { ...releaseOf(car, catalog), owned: false };
}
