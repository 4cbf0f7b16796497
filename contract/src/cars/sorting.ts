import { foldText } from "../core/text";
import { pieceWorth } from "./standing";
import type { OwnCar } from "./views";

export const CAR_SORTS = [
  "createdAt",
  "manufacturer",
  "scale",
  "make",
  "model",
  "year",
  "value",
] as const;
export type CarSort = (typeof CAR_SORTS)[number];

export const SORT_ORDERS = ["asc", "desc"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface CarOrdering {
  sort: CarSort;
  order: SortOrder;
}

interface SortCatalog {
  manufacturersById: ReadonlyMap<string, { name: string }>;
  scalesById: ReadonlyMap<string, { ratio: number }>;
}

type Sortable = Pick<
  OwnCar,
  "manufacturerId" | "scaleId" | "make" | "model" | "year" | "currentValue" | "purchasePrice"
>;

type SortValue = string | number | null;

interface Sorter {
  read(car: Sortable): SortValue;
  /** What is compared. It is worked out once for each distinct value. */
  keyOf(value: string, catalog: SortCatalog): SortValue | undefined;
}

const SORTERS: Record<Exclude<CarSort, "createdAt">, Sorter> = {
  manufacturer: {
    read: (car) => car.manufacturerId,
    keyOf(id, { manufacturersById }) {
      const name = manufacturersById.get(id)?.name;
      return name && foldText(name);
    },
  },
  scale: { read: (car) => car.scaleId, keyOf: (id, { scalesById }) => scalesById.get(id)?.ratio },
  make: { read: (car) => car.make, keyOf: foldText },
  model: { read: (car) => car.model, keyOf: foldText },
  year: { read: (car) => car.year, keyOf: Number },
  value: { read: pieceWorth, keyOf: Number },
};

function ascending(keys: (string | number)[]): SortValue[] {
  return typeof keys[0] === "string" ? keys.sort() : (keys as number[]).sort((a, b) => a - b);
}

/**
 * Takes the cars newest first. Gives the order of the server's sort indexes: empty values last both
 * ways, ties to the newer car.
 */
export function sortCars<Car extends Sortable>(
  cars: readonly Car[],
  { sort, order }: CarOrdering,
  catalog: SortCatalog,
): Car[] {
  if (sort === "createdAt") return order === "desc" ? [...cars] : [...cars].reverse();

  // Values repeat throughout a collection, so only the distinct ones are folded and compared.
  const { read, keyOf } = SORTERS[sort];
  const groups = new Map<SortValue, Car[]>();
  const groupOfValue = new Map<SortValue, Car[]>();
  for (const car of cars) {
    const value = read(car);
    let group = groupOfValue.get(value);
    if (!group) {
      const key = value === null ? null : (keyOf(String(value), catalog) ?? null);
      group = groups.get(key) ?? [];
      groups.set(key, group);
      groupOfValue.set(value, group);
    }
    group.push(car);
  }
  const keys = ascending([...groups.keys()].filter((key) => key !== null));
  if (order === "desc") keys.reverse();
  // `flatMap` is many times slower.
  const sorted: Car[] = [];
  for (const key of [...keys, null]) groups.get(key)?.forEach((car) => sorted.push(car));
  return sorted;
}
