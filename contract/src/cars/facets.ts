import { FIRST_YEAR, lastYear } from "../core/dates";
import type { CarFields } from "./fields";
import { colorWords } from "./search";

export type FilterableCar = Pick<
  CarFields,
  | "manufacturerId"
  | "scaleId"
  | "year"
  | "color"
  | "packaging"
  | "condition"
  | "chaseKind"
  | "forSale"
>;

function decadeOf(year: number): string {
  return `${year - (year % 10)}s`;
}

function listOf(value: string | null): string[] {
  return value === null ? [] : [value];
}

/** What a car can be filtered by. The phone compares these values, and the server indexes them. */
export const FACETS = {
  manufacturer: (car) => listOf(car.manufacturerId),
  scale: (car) => listOf(car.scaleId),
  year: ({ year }) => (year === null ? [] : [String(year), decadeOf(year)]),
  color: ({ color }) => (color === null ? [] : colorWords(color)),
  packaging: (car) => [car.packaging],
  condition: (car) => [car.condition],
  chaseKind: (car) => listOf(car.chaseKind),
  forSale: (car) => listOf(car.forSale ? "true" : null),
} satisfies Record<string, (car: FilterableCar) => string[]>;

export type Facet = keyof typeof FACETS;

/** The fewest values that cover some years: 1968 to 1980 gives 1968, 1969, 1970s and 1980. */
export function yearsBetween(from = FIRST_YEAR, to = Infinity): string[] {
  const values: string[] = [];
  for (let year = Math.max(from, FIRST_YEAR); year <= Math.min(to, lastYear());) {
    const isWholeDecade = year % 10 === 0 && year + 9 <= to;
    values.push(isWholeDecade ? decadeOf(year) : String(year));
    year += isWholeDecade ? 10 : 1;
  }
  return values;
}
