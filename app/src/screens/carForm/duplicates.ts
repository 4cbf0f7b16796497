import { carState, carTitle, nameKey, type CarFields, type OwnCar } from "@shelfpark/contract";

/** Two cars of one name are different releases if both give one of these, and differently. */
const TELLING_FIELDS = [
  "manufacturerId",
  "scaleId",
  "itemNumber",
  "color",
  "series",
  "variation",
  "year",
] as const;

export type Described = Pick<CarFields, "make" | "model"> &
  Record<(typeof TELLING_FIELDS)[number], string | number | null>;

type DuplicateIndex = ReadonlyMap<string, OwnCar[]>;

function plain(value: string | number | null): string {
  return nameKey(String(value ?? ""));
}

function numberKey(car: Described): string {
  const number = car.itemNumber && plain(car.itemNumber);
  return number && car.manufacturerId ? `${car.manufacturerId} ${number}` : "";
}

function titleKey(car: Described): string {
  return car.model.trim() && nameKey(carTitle(car));
}

// The collection is indexed anew with each step of an upload, and folding names is the slow part.
const keysByCar = new WeakMap<OwnCar, string[]>();

/** Sold and removed cars are left out: they are no reason not to add one. */
export function indexForDuplicates(cars: readonly OwnCar[]): DuplicateIndex {
  const index = new Map<string, OwnCar[]>();
  for (const car of cars) {
    if (car.removed || carState(car) === "sold") continue;
    const keys = keysByCar.get(car) ?? [numberKey(car), titleKey(car)].filter(Boolean);
    keysByCar.set(car, keys);
    for (const key of keys) {
      const alike = index.get(key);
      if (alike) alike.push(car);
      else index.set(key, [car]);
    }
  }
  return index;
}

function disagree(a: Described, b: Described): boolean {
  return TELLING_FIELDS.some(
    (name) => a[name] && b[name] && a[name] !== b[name] && plain(a[name]) !== plain(b[name]),
  );
}

/** The cars that are likely the same release, the surest first. */
export function findDuplicates(index: DuplicateIndex, car: Described): OwnCar[] {
  const byNumber = index.get(numberKey(car)) ?? [];
  const byTitle = index.get(titleKey(car))?.filter((other) => !disagree(car, other)) ?? [];
  return [...new Set([...byNumber, ...byTitle])];
}
