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

export interface SortCatalog {
  manufacturersById: ReadonlyMap<string, { name: string }>;
  scalesById: ReadonlyMap<string, { ratio: number }>;
}

type Sortable = Pick<
  OwnCar,
  "manufacturerId" | "scaleId" | "make" | "model" | "year" | "currentValue" | "purchasePrice"
>;

type SortValue = string | number | null;

const SORT_VALUES: Record<
  Exclude<CarSort, "createdAt">,
  (car: Sortable, catalog: SortCatalog) => SortValue
> = {
  manufacturer: (car, { manufacturersById }) =>
    manufacturersById.get(car.manufacturerId ?? "")?.name ?? null,
  scale: (car, { scalesById }) => scalesById.get(car.scaleId ?? "")?.ratio ?? null,
  make: (car) => car.make,
  model: (car) => car.model,
  year: (car) => car.year,
  value: (car) => {
    const worth = pieceWorth(car);
    return worth === null ? null : Number(worth);
  },
};

function compare(a: string | number, b: string | number): number {
  return a < b ? -1 : Number(a > b);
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
  const groups = new Map<SortValue, Car[]>();
  const groupOfValue = new Map<SortValue, Car[]>();
  for (const car of cars) {
    const value = SORT_VALUES[sort](car, catalog);
    let group = groupOfValue.get(value);
    if (!group) {
      const key = typeof value === "string" ? foldText(value) : value;
      group = groups.get(key) ?? [];
      groups.set(key, group);
      groupOfValue.set(value, group);
    }
    group.push(car);
  }
  const keys = [...groups.keys()].filter((key) => key !== null).sort(compare);
  if (order === "desc") keys.reverse();
  // `flatMap` is many times slower.
  const sorted: Car[] = [];
  for (const key of [...keys, null]) groups.get(key)?.forEach((car) => sorted.push(car));
  return sorted;
}
