import { CAR_SORTS, routes, SORT_ORDERS, sortCars } from "@shelfpark/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [ann, bob] = [await signUp(site), await signUp(site)];
const manufacturers = (await ann.call(routes.listManufacturers)).items;
const scales = (await ann.call(routes.listScales)).items;
const byId = (items) => new Map(items.map((item) => [item.id, item]));
const catalog = { manufacturersById: byId(manufacturers), scalesById: byId(scales) };

const price = fc.constantFrom(null, "0", "2.50", "10", "100");
const fields = fc.record({
  manufacturerId: fc
    .constantFrom("Märklin", "Matchbox", "iScale", "AUTOart")
    .map(ann.manufacturerId),
  scaleId: fc.constantFrom("1:8", "1:16", "1:64", "1:110").map(ann.scaleId),
  make: fc.constantFrom("Škoda", "seat", "Subaru", "skoda", "トヨタ"),
  model: fc.constantFrom("Éclat", "elan", "Esprit", "911"),
  year: fc.constantFrom(null, 1967, 2020),
  currentValue: price,
  purchasePrice: price,
});
const cars = [];
for (const sample of fc.sample(fields, 23)) cars.unshift(await ann.addCar(sample));

async function allPages(viewer, ordering) {
  const seen = [];
  let cursor;
  do {
    const page = await viewer.call(routes.listUserCars, {
      params: ann,
      query: { ...ordering, limit: 5, cursor },
    });
    seen.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return seen;
}
const ids = (list) => list.map(({ id }) => id);

test("the catalog has over 200 manufacturers and every whole scale", () => {
  expect(manufacturers.length).toBeGreaterThan(200);
  expect(scales.map(({ label }) => label)).toEqual(
    Array.from({ length: 200 }, (_, index) => `1:${index + 1}`),
  );
  expect(scales[15]).toMatchObject({ label: "1:16", common: true });
});

test.each(CAR_SORTS.flatMap((sort) => SORT_ORDERS.map((order) => ({ sort, order }))))(
  "by $sort, $order: the server and the device agree, and a visitor's order shows no price paid",
  async (ordering) => {
    expect(ids(await allPages(ann, ordering))).toEqual(ids(sortCars(cars, ordering, catalog)));
    const asSeen = cars.map((car) => ({ ...car, purchasePrice: null }));
    expect(ids(await allPages(bob, ordering))).toEqual(ids(sortCars(asSeen, ordering, catalog)));
  },
);

test("scales sort by number, text ignores case and accents, and empty values come last", async () => {
  const distinct = async (sort, order, read) => [
    ...new Set((await allPages(ann, { sort, order })).map(read)),
  ];
  expect(
    await distinct("scale", "asc", (car) => catalog.scalesById.get(car.scaleId).label),
  ).toEqual(["1:8", "1:16", "1:64", "1:110"]);
  expect(await distinct("model", "asc", (car) => car.model)).toEqual([
    "911",
    "Éclat",
    "elan",
    "Esprit",
  ]);
  expect(await distinct("year", "asc", (car) => car.year)).toEqual([1967, 2020, null]);
  expect(await distinct("year", "desc", (car) => car.year)).toEqual([2020, 1967, null]);
});

test("hidden values can't be told from the order", async () => {
  await ann.call(routes.updateMe, { body: { hideValues: true } });
  const seen = await allPages(bob, { sort: "value", order: "asc" });
  expect(ids(seen)).toEqual(ids(cars));
  expect(seen.filter((car) => car.currentValue !== null)).toEqual([]);
});
