import { z } from "zod";
import { daySchema, yearSchema } from "../core/dates";
import { optionalPriceSchema } from "../core/money";
import { currencySchema } from "../core/regions";
import { idSchema } from "../core/route";
import { optionalTextSchema, textSchema } from "../core/text";
import { mediaKeySchema } from "../routes/media";

export const MAX_CAR_PHOTOS = 6;
export const MAX_NAME_LENGTH = 60;
export const MAX_QUANTITY = 9999;
export const MAX_ALBUMS = 500;

export const CONDITIONS = ["mint", "near_mint", "good", "played"] as const;
export const PACKAGINGS = ["carded", "boxed", "loose"] as const;
export const CHASE_KINDS = ["treasure_hunt", "super_treasure_hunt", "chase", "limited"] as const;
export type Condition = (typeof CONDITIONS)[number];
export type Packaging = (typeof PACKAGINGS)[number];
export type ChaseKind = (typeof CHASE_KINDS)[number];

function withoutRepeats(values: string[]): string[] {
  return [...new Set(values)];
}

const quantityRule = `Enter a whole number from 1 to ${MAX_QUANTITY}.`;

export const publicCarFields = {
  photoKeys: z
    .array(mediaKeySchema)
    .max(MAX_CAR_PHOTOS, `A car takes up to ${MAX_CAR_PHOTOS} photos.`)
    .overwrite(withoutRepeats),
  manufacturerId: idSchema.nullable(),
  scaleId: idSchema.nullable(),
  make: optionalTextSchema("Make", MAX_NAME_LENGTH),
  model: textSchema("Model", 1, MAX_NAME_LENGTH),
  year: yearSchema.nullable(),
  series: optionalTextSchema("Series", 120),
  castingName: optionalTextSchema("Casting name", 120),
  color: optionalTextSchema("Color", 60),
  condition: z.enum(CONDITIONS),
  packaging: z.enum(PACKAGINGS),
  owned: z.boolean(),
  currentValue: optionalPriceSchema,
  currency: currencySchema,
  notes: optionalTextSchema("Notes", 2000),
  forSale: z.boolean(),
  askingPrice: optionalPriceSchema,
  openToTrades: z.boolean(),
  itemNumber: optionalTextSchema("Item number", 60),
  releaseYear: yearSchema.nullable(),
  chaseKind: z.enum(CHASE_KINDS).nullable(),
  variation: optionalTextSchema("Variation", 120),
  quantity: z.int(quantityRule).min(1, quantityRule).max(MAX_QUANTITY, quantityRule),
};

export const ownerCarFields = {
  purchasePrice: optionalPriceSchema,
  purchaseDate: daySchema.nullable(),
  storagePlace: optionalTextSchema("Storage place", 120),
  privateNote: optionalTextSchema("Private note", 4000),
  private: z.boolean(),
  albumIds: z.array(idSchema).max(MAX_ALBUMS).overwrite(withoutRepeats),
  /** The maker that a car under "Other" moves to once it is on the list. */
  requestedManufacturer: optionalTextSchema("Manufacturer", MAX_NAME_LENGTH),
};

export const carFieldsSchema = z.strictObject({ ...publicCarFields, ...ownerCarFields });

/** Everything about a car that its owner can edit. */
export type CarFields = z.output<typeof carFieldsSchema>;

export const CAR_FIELD_NAMES = carFieldsSchema.keyof().options;

/** A new car's fields before anything is typed. Its currency is its owner's. */
export const CAR_DEFAULTS: Omit<CarFields, "currency"> = {
  photoKeys: [],
  manufacturerId: null,
  scaleId: null,
  make: null,
  model: "",
  year: null,
  series: null,
  castingName: null,
  color: null,
  condition: "mint",
  packaging: "carded",
  owned: true,
  currentValue: null,
  notes: null,
  forSale: false,
  askingPrice: null,
  openToTrades: false,
  itemNumber: null,
  releaseYear: null,
  chaseKind: null,
  variation: null,
  quantity: 1,
  purchasePrice: null,
  purchaseDate: null,
  storagePlace: null,
  privateNote: null,
  private: false,
  albumIds: [],
  requestedManufacturer: null,
};
