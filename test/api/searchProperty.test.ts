import { randomBytes } from "node:crypto";
import {
  CHASE_KINDS,
  CONDITIONS,
  matchesFilters,
  matchesSearch,
  PACKAGINGS,
  routes,
  searchableWords,
  searchTerms,
  type Car,
  type CarSearch,
} from "@shelfpark/contract";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const viewer = await signUp(site, { country: "US" });
const followed = await signUp(site, { country: "JP" });
const blocked = await signUp(site, { country: "JP" });
const owners = [
  viewer,
  followed,
  blocked,
  await signUp(site),
  await signUp(site, { country: "US" }),
];

const oneOf = fc.constantFrom;
const manufacturer = oneOf(...["Hot Wheels", "Matchbox", "Tomica"].map(viewer.manufacturerId));
const scale = oneOf(...["1:64", "1:18"].map(viewer.scaleId));
const year = fc.integer({ min: 1958, max: 1992 });

const anyCar = fc.record({
  manufacturerId: manufacturer,
  scaleId: scale,
  make: oneOf("Nissan", "Citroën", "Лада"),
  model: oneOf("Skyline GT-R", "'67 Camaro", "Нива", "スカイライン"),
  castingName: oneOf(null, "Night Shifter", "Sky 🔥"),
  itemNumber: oneOf(null, "HKG-27", "N12"),
  year: fc.option(year),
  color: oneOf(null, "Red", "Dark red", "Dark blue"),
  packaging: oneOf(...PACKAGINGS),
  condition: oneOf(...CONDITIONS),
  chaseKind: oneOf(null, ...CHASE_KINDS),
  forSale: fc.boolean(),
});

const seldom = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, value);

const anySearch = fc
  .record({
    q: fc.option(
      oneOf("ni", "sky", "gtr nis", "citroen", "’67 cam", "нив", "ライン", "🔥", "hkg2", "zz"),
      {
        nil: undefined,
        freq: 2,
      },
    ),
    manufacturer: seldom(fc.array(manufacturer, { minLength: 1, maxLength: 2 })),
    scale: seldom(scale),
    yearFrom: seldom(year),
    yearTo: seldom(year),
    color: seldom(oneOf("red", "dark", "blue dark")),
    packaging: seldom(oneOf(...PACKAGINGS)),
    condition: seldom(oneOf(...CONDITIONS)),
    chaseKind: seldom(fc.subarray([...CHASE_KINDS], { minLength: 1 })),
    forSale: seldom(fc.boolean()),
    country: seldom(oneOf("US", "JP")),
    following: seldom(fc.constant(true)),
    wishlist: seldom(fc.constant(true)),
  })
  .filter(({ yearFrom = 0, yearTo = 9999 }) => yearFrom <= yearTo);

// Runs of posts that lie across bucket edges, around an empty bucket, and 2,000 posts apart,
// where the scan of the newest rows hands over to the index.
const RUN_STARTS = [1, 65_526, 67_530, 196_598, 198_590, 200_585, 202_590];
const RUN_LENGTH = 20;

const newestFirst: Car[] = [];
for (const [index, fields] of fc.sample(anyCar, RUN_STARTS.length * RUN_LENGTH).entries()) {
  const start = RUN_STARTS[index / RUN_LENGTH];
  if (start)
    await sql`select setval('post_seq', ${start}), setval('offer_seq', ${start})`.execute(site.db);
  const owner = owners[index % owners.length]!;
  const key = randomBytes(16).toString("hex");
  await site.db.insertInto("media").values({ key, ownerId: owner.id, purpose: "car" }).execute();
  const unseen = [{ private: true }, { owned: false }][index % 17];
  const standing = unseen ? { ...unseen, forSale: false } : { askingPrice: "5" };
  newestFirst.unshift(await owner.addCar({ ...fields, ...standing, photoKeys: [key] }));
}
for (const fields of fc.sample(anyCar, 30)) {
  const body = await viewer.carInput({ ...fields, owned: false, forSale: false, photoKeys: [] });
  newestFirst.unshift(await viewer.call(routes.createUnpostedCar, { body }));
}
await viewer.call(routes.followUser, { params: followed });
await viewer.call(routes.blockUser, { params: blocked });

function passesFilters(car: Car, search: CarSearch) {
  const colors = car.color?.toLowerCase().split(" ") ?? [];
  return (
    (!search.manufacturer || search.manufacturer.includes(car.manufacturerId!)) &&
    (!search.scale || car.scaleId === search.scale) &&
    (!search.yearFrom || (car.year !== null && car.year >= search.yearFrom)) &&
    (!search.yearTo || (car.year !== null && car.year <= search.yearTo)) &&
    (!search.color || search.color.split(" ").every((word) => colors.includes(word))) &&
    (!search.packaging || car.packaging === search.packaging) &&
    (!search.condition || car.condition === search.condition) &&
    (!search.chaseKind || search.chaseKind.includes(car.chaseKind!)) &&
    (!search.forSale || car.forSale)
  );
}

function isWished(car: Car) {
  return newestFirst
    .filter((wish) => wish.ownerId === viewer.id && !wish.owned)
    .filter((wish) => wish.manufacturerId === car.manufacturerId)
    .some((wish) =>
      wish.itemNumber
        ? wish.itemNumber === car.itemNumber
        : wish.scaleId === car.scaleId && wish.make === car.make && wish.model === car.model,
    );
}

function isFound(car: Car, search: CarSearch) {
  const words = searchableWords([car.make, car.model, car.castingName, car.itemNumber]);
  return (
    car.owned &&
    !car.private &&
    car.ownerId !== blocked.id &&
    passesFilters(car, search) &&
    matchesSearch(words, searchTerms(search.q ?? "")) &&
    (!search.country || car.owner.country === search.country) &&
    (!search.following || car.ownerId === followed.id) &&
    (!search.wishlist || (car.forSale && isWished(car)))
  );
}

test("any search gives, through all its pages, what a plain filter gives", async () => {
  await fc.assert(
    fc.asyncProperty(anySearch, fc.integer({ min: 3, max: 30 }), async (search, limit) => {
      const expected = newestFirst.filter((car) => isFound(car, search)).map(({ id }) => id);
      let cursor: string | undefined;
      do {
        const page = await viewer.call(routes.searchCars, { query: { ...search, limit, cursor } });
        expect(page.items.map(({ id }) => id)).toEqual(expected.splice(0, limit));
        expect(page.nextCursor !== null).toBe(expected.length > 0);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
    }),
    { numRuns: 150 },
  );
});

test("the phone filters as the plain filter does", () => {
  fc.assert(
    fc.property(anySearch, (search) => {
      expect(newestFirst.map((car) => matchesFilters(car, search))).toEqual(
        newestFirst.map((car) => passesFilters(car, search)),
      );
    }),
    { numRuns: 500 },
  );
});

test("a word that is common only far back is found newest first", async () => {
  await sql`
    with copies as (
      insert into cars overriding user value
      select copy.* from cars, generate_series(1001, 1600) as n, jsonb_populate_record(cars,
        jsonb_build_object('id', gen_random_uuid(), 'postSeq', n, 'model', n)) as copy
      where cars.id = ${newestFirst.find((car) => isFound(car, {}))!.id}
      returning "postSeq", id, "ownerId"
    )
    insert into listings select *, 'edsel' from copies
  `.execute(site.db);
  const { items } = await viewer.call(routes.searchCars, { query: { q: "edsel", limit: 2 } });
  expect(items.map(({ model }) => model)).toEqual(["1600", "1599"]);
});
