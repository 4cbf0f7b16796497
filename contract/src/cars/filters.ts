import { z } from "zod";
import { countrySchema } from "../core/regions";
import { idSchema } from "../core/route";
import { textSchema } from "../core/text";
import { FACETS, yearsBetween, type Facet, type FilterableCar } from "./facets";
import { CHASE_KINDS, CONDITIONS, PACKAGINGS } from "./fields";
import { colorWords } from "./search";

const MAX_CHOICES = 20;

/** In an address, a list is either repeated or separated by commas. */
function listSchema<Item extends z.ZodType<unknown, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], string | string[]> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((given) => [given].flat().flatMap((part) => part.split(",")) as z.input<Item>[])
    .pipe(z.array(item).max(MAX_CHOICES, `Choose up to ${MAX_CHOICES}.`));
}

/** A filter that is on or off. Off asks for nothing. */
export const switchSchema = z.union([z.boolean(), z.stringbool()], "Give true or false.");

const yearRule = "Enter a year, such as 1967.";
const boundSchema = z.coerce
  .number<number | string>(yearRule)
  .int(yearRule)
  .min(1000, yearRule)
  .max(9999, yearRule);

export const carFiltersSchema = z
  .strictObject({
    manufacturer: listSchema(idSchema),
    scale: idSchema,
    yearFrom: boundSchema,
    yearTo: boundSchema,
    color: textSchema("Color", 0, 60),
    packaging: z.enum(PACKAGINGS),
    condition: z.enum(CONDITIONS),
    chaseKind: listSchema(z.enum(CHASE_KINDS)),
    forSale: switchSchema,
    country: countrySchema,
  })
  .partial()
  .refine(({ yearFrom = 0, yearTo = Infinity }) => yearFrom <= yearTo, {
    path: ["yearTo"],
    error: "The last year can't be before the first.",
  });
export type CarFilters = z.output<typeof carFiltersSchema>;

/** A car meets a demand when its facet has any of the values. */
interface Demand {
  facet: Facet;
  anyOf: string[];
}

function colorDemands(color: string): Demand[] {
  const words = colorWords(color);
  if (words.length === 0) return [{ facet: "color", anyOf: [] }];
  return words.map((word) => ({ facet: "color", anyOf: [word] }));
}

/** What the filters ask of a car. The country is asked of its owner, and is not among them. */
export function demandsOf(filters: CarFilters): Demand[] {
  const { yearFrom, yearTo, color } = filters;
  const demands = color ? colorDemands(color) : [];
  if (yearFrom || yearTo) demands.push({ facet: "year", anyOf: yearsBetween(yearFrom, yearTo) });
  for (const facet of [
    "manufacturer",
    "scale",
    "packaging",
    "condition",
    "chaseKind",
    "forSale",
  ] as const) {
    const anyOf = [filters[facet] || []].flat().map(String);
    if (anyOf.length > 0) demands.push({ facet, anyOf });
  }
  return demands;
}

// One set of filters is put to every car of a collection in turn.
const knownDemands = new WeakMap<CarFilters, Demand[]>();

export function matchesFilters(car: FilterableCar, filters: CarFilters): boolean {
  const demands = knownDemands.get(filters) ?? demandsOf(filters);
  knownDemands.set(filters, demands);
  return demands.every(({ facet, anyOf }) =>
    FACETS[facet](car).some((value) => anyOf.includes(value)),
  );
}

export function hasFilters(filters: CarFilters): boolean {
  return filters.country !== undefined || demandsOf(filters).length > 0;
}
