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
  | "createdAt"
  | "manufacturerId"
  | "scaleId"
  | "make"
  | "model"
  | "year"
  | "currentValue"
  | "purchasePrice"
>;

type SortValue = string | number | null;

const SORT_VALUES: Record<CarSort, (car: Sortable, catalog: SortCatalog) => SortValue> = {
  createdAt: (car) => Date.parse(car.createdAt),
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

/** The order of the server's sort indexes: empty values last both ways, ties to the newer car. */
export function sortCars<Car extends Sortable>(
  cars: readonly Car[],
  { sort, order }: CarOrdering,
  catalog: SortCatalog,
): Car[] {
  // Names repeat throughout a collection, and folding is the slow part.
  const folded = new Map<string, string>();
  const keyOf = (value: SortValue): SortValue => {
    if (typeof value !== "string") return value;
    if (!folded.has(value)) folded.set(value, foldText(value));
    return folded.get(value) ?? null;
  };
  const direction = order === "asc" ? 1 : -1;
  return cars
    .map((car) => ({ car, key: keyOf(SORT_VALUES[sort](car, catalog)) }))
    .sort((a, b) => {
      if (a.key === b.key) return compare(b.car.createdAt, a.car.createdAt);
      if (a.key === null) return 1;
      return b.key === null ? -1 : direction * compare(a.key, b.key);
    })
    .map(({ car }) => car);
}
