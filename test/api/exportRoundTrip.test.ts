import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import {
  carFieldsSchema,
  CHASE_KINDS,
  CONDITIONS,
  CURRENCIES,
  foldText,
  fromCents,
  lastYear,
  OTHER_MANUFACTURER_ID,
  PACKAGINGS,
  routes,
} from "@shelfpark/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { signUp, type Collector } from "../support/collectors";
import { exported, storeCars } from "../support/exports";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const FORMATS = ["csv", "xlsx"] as const;

/** All that was typed, without the ids and dates that an account gives it. */
async function typedCars(who: Collector) {
  const albums = await site.db
    .selectFrom("albums")
    .selectAll()
    .where("ownerId", "=", who.id)
    .execute();
  const cars = await site.db
    .selectFrom("cars")
    .select([...carFieldsSchema.keyof().options, "sales"])
    .where("ownerId", "=", who.id)
    .orderBy("seq")
    .execute();
  return cars.map(({ albumIds, sales, ...car }) => ({
    ...car,
    albums: albumIds.map((id) => albums.find((album) => album.id === id)!.name).sort(),
    sales: sales.map(({ id, ...sale }) => sale),
  }));
}

async function importedIntoNewAccount(file: Buffer) {
  const newcomer = await signUp(site, { defaultCurrency: "CHF" });
  const { problems } = await newcomer.call(routes.createImport, { body: {}, file });
  expect(problems).toEqual([]);
  return typedCars(newcomer);
}

const TRAPS = [
  ...["=", "+", "-", "@", "'", '"', ",", ", ", ";", "\t", "\n", "\r", "\r\n", " ", "<b>", "&amp;"],
  ...["007", "1e5", "1:64", "3/4", "TRUE", "n/a", "Total", "Model", "_x0041_", "ë", "車", "🚗"],
];
const piece = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...TRAPS) },
  fc.string({ unit: "grapheme", maxLength: 3 }),
);
const text = fc
  .string({ unit: piece, minLength: 1, maxLength: 4 })
  .map((typed) => carFieldsSchema.shape.model.safeParse(typed).data ?? "Capri");
const optional = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });
const money = fc.bigInt(0n, 100_000_000n).map(fromCents);
const year = fc.integer({ min: 1900, max: lastYear() });
const currency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
const day = fc
  .date({ min: new Date("1900-01-01"), max: new Date("2026-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

async function anyIdIn(table: "manufacturers" | "scales", order: "name" | "ratio") {
  const rows = await site.db.selectFrom(table).select("id").orderBy(order).execute();
  return optional(fc.constantFrom(...rows.map(({ id }) => id)));
}

const anyCar = fc.record({
  manufacturerId: await anyIdIn("manufacturers", "name"),
  requestedManufacturer: fc.constantFrom(null, null, null, "=Garage Ünknown"),
  scaleId: await anyIdIn("scales", "ratio"),
  make: optional(text),
  model: text,
  year: optional(year),
  series: optional(text),
  castingName: optional(text),
  color: optional(text),
  condition: fc.constantFrom(...CONDITIONS),
  packaging: fc.constantFrom(...PACKAGINGS),
  state: fc.constantFrom("owned", "planned", "sold"),
  quantity: fc.integer({ min: 1, max: 9999 }),
  purchasePrice: optional(money),
  currentValue: optional(money),
  askingPrice: optional(money),
  currency,
  purchaseDate: optional(day),
  itemNumber: optional(text),
  releaseYear: optional(year),
  chaseKind: optional(fc.constantFrom(...CHASE_KINDS)),
  variation: optional(text),
  storagePlace: optional(text),
  openToTrades: fc.boolean(),
  private: fc.boolean(),
  notes: optional(text),
  privateNote: optional(text),
  albums: fc.subarray([0, 1]),
  sales: fc.array(fc.record({ price: money, currency, soldOn: day }), { maxLength: 2 }),
});
type RandomCar = typeof anyCar extends fc.Arbitrary<infer Car> ? Car : never;

async function collectorWith(cars: RandomCar[], albumNames: string[]) {
  const owner = await signUp(site);
  const { items } = await owner.call(routes.listAlbums);
  const wishlist = items.find(({ kind }) => kind === "wishlist")!;
  const made = await Promise.all(
    albumNames.map((name) => owner.call(routes.createAlbum, { body: { name } })),
  );
  await storeCars(
    site,
    owner,
    cars.map(({ state, albums, sales, ...car }) => ({
      ...car,
      manufacturerId: car.requestedManufacturer ? OTHER_MANUFACTURER_ID : car.manufacturerId,
      owned: state !== "planned",
      quantity: state === "sold" && sales.length > 0 ? 0 : car.quantity,
      sales: sales.map((sale) => ({ ...sale, id: randomUUID() })),
      albumIds: [...albums.map((n) => made[n]!.id), ...(state === "planned" ? [wishlist.id] : [])],
    })),
  );
  return owner;
}

test("a random collection comes back into a new account with every typed field equal", async () => {
  const collections = fc.array(anyCar, { minLength: 1, maxLength: 80, size: "max" });
  const albumNames = fc.uniqueArray(text, { minLength: 2, maxLength: 2, selector: foldText });
  await fc.assert(
    fc.asyncProperty(collections, albumNames, async (cars, names) => {
      const owner = await collectorWith(cars, names);
      const typed = await typedCars(owner);
      for (const format of FORMATS) {
        expect(await importedIntoNewAccount(await exported(owner, format)), format).toEqual(typed);
      }
    }),
    { numRuns: 5, endOnFailure: true },
  );
});

test.each(FORMATS)("a %s export from version 1 still imports", async (format) => {
  const file = await readFile(new URL(`../fixtures/v1/export.${format}`, import.meta.url));
  const { manufacturerId, scaleId, call } = await signUp(site);
  expect(await call(routes.previewImport, { body: {}, file })).toMatchObject({ forSaleRows: 1 });
  expect(await importedIntoNewAccount(file)).toMatchObject([
    {
      ...{ manufacturerId: manufacturerId("Norev"), scaleId: scaleId("1:43"), make: "Citroën" },
      ...{ model: "DS 19", year: 1959, series: "Classics", castingName: "DS", color: "Écaille" },
      ...{ condition: "near_mint", packaging: "boxed", quantity: 2, currency: "EUR" },
      ...{ purchasePrice: "29.90", currentValue: "1234.50", askingPrice: "40.00", forSale: false },
      ...{ purchaseDate: "2024-04-03", itemNumber: "007", releaseYear: 2023, chaseKind: "limited" },
      ...{ variation: "-white roof", storagePlace: "Hall", openToTrades: true, notes: "=1+1" },
      ...{ privateNote: 'Line one\n"Line two"', albums: ["Red, white and blue"] },
    },
    { model: "'67 Camaro", owned: false, private: true, albums: ["Wishlist"] },
    {
      model: "スカイライン",
      quantity: 0,
      sales: [{ soldOn: "2026-03-31", price: "12.50", currency: "USD" }],
    },
  ]);
});
