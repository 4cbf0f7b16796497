import type { CarFields, CarPatch } from "@shelfpark/contract";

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

/** What "Save and add another" keeps. */
export function nextInSeries(car: CarFields): CarPatch {
  return pick(car, ["manufacturerId", "requestedManufacturer", "scaleId", "series", "packaging"]);
}

/** What "Add one like this" starts from. A private car's copy must not turn public unasked. */
export function anotherLike(car: CarFields): CarPatch {
  return pick(car, [...RELEASE_FIELDS, "requestedManufacturer", "private"]);
}

/** What "Add to wishlist" saves: no prices, notes or photos. */
export function wishFor(car: Release): Release & { owned: false } {
  return { ...pick(car, RELEASE_FIELDS), owned: false };
}
