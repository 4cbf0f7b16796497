import { routes, type RouteRequest } from "@shelfpark/contract";
import { describe, expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const ann = await signUp(site);
const bob = await signUp(site);

async function modelsFound(query: RouteRequest<typeof routes.searchCars>["query"], viewer = bob) {
  return (await viewer.call(routes.searchCars, { query })).items.map(({ model }) => model);
}

describe("matching", async () => {
  const matchbox = ann.manufacturerId("Matchbox");
  const tomica = ann.manufacturerId("Tomica");
  await ann.addCar({ make: "Nissan", model: "GT-R", itemNumber: "HKG-27", color: "Red/Grey" });
  await ann.addCar({
    make: "Citroën",
    model: "DS",
    manufacturerId: matchbox,
    privateNote: "attic",
  });
  await ann.addCar({ make: "Chevrolet", model: "'67 Camaro", castingName: "Bone Shaker" });
  await ann.addCar({ make: "Лада", model: "Нива" });
  await ann.addCar({ make: "日産", model: "スカイライン", manufacturerId: tomica });
  await ann.addCar({ make: "현대", model: "سيارة" });
  await ann.addCar({ make: "Custom", model: "100% 🔥" });

  test.each([
    ["gtr", "GT-R"],
    ["GT-R NISSAN", "GT-R"],
    ["gt r", "GT-R"],
    ["hkg27", "GT-R"],
    ["citroen", "DS"],
    ["’67 cam", "'67 Camaro"],
    ["c ch che chev chevr ca cam cama camar b bo bon", "'67 Camaro"],
    ["shak", "'67 Camaro"],
    ["НИВ", "Нива"],
    ["ライン", "スカイライン"],
    ["ｽｶｲ", "スカイライン"],
    ["현대 سيا", "سيارة"],
    ["100%", "100% 🔥"],
    ["🔥", "100% 🔥"],
    ["!citroen", "DS"],
  ])("%s finds %s", async (q, model) => {
    expect(await modelsFound({ q })).toEqual([model]);
  });

  test.each([
    "%",
    "_",
    "'",
    '"',
    "\\",
    ":*",
    "c_maro",
    "amaro",
    "c ch che chev chevr ca cam cama camar b bo box",
    "gtr | ds",
    "🚀",
    "attic",
    "condition=mint",
  ])("%s finds nothing", async (q) => {
    expect(await modelsFound({ q })).toEqual([]);
  });

  test("a color matches by whole words", async () => {
    expect(await modelsFound({ color: "GRAY" })).toEqual(["GT-R"]);
    expect(await modelsFound({ color: "re" })).toEqual([]);
    expect(await modelsFound({ color: "%" })).toEqual([]);
  });

  test("manufacturers come repeated or with commas, and blanks ask for nothing", async () => {
    const both = ["スカイライン", "DS"];
    expect(await modelsFound({ manufacturer: [matchbox, tomica] })).toEqual(both);
    const blanks = { q: "", scale: "", yearFrom: "", forSale: "", country: "", cursor: "" };
    expect(await modelsFound({ ...blanks, manufacturer: `${matchbox},${tomica}` })).toEqual(both);
  });
});

test.each([
  ["cursor", { cursor: "nonsense" }],
  ["cursor", { cursor: Buffer.from("1e30").toString("base64url") }],
  ["manufacturer", { manufacturer: "Hot Wheels" }],
  ["scale", { scale: "1:64" }],
  ["yearFrom", { yearFrom: "sixties" }],
  ["yearTo", { yearFrom: 1990, yearTo: 1980 }],
  ["packaging", { packaging: "bagged" }],
  ["condition", { condition: ["mint", "good"] }],
  ["chaseKind", { chaseKind: "chase,gold" }],
  ["forSale", { forSale: "maybe" }],
  ["country", { country: "XX" }],
  ["q", { q: "a\0b" }],
  ["q", { q: "a".repeat(201) }],
  ["limit", { limit: 101 }],
  ["purchasePrice", { purchasePrice: 5 }],
])("a bad %s is named in a 400", async (name, query) => {
  const { status, fields } = await bob.refusal(routes.searchCars, { query });
  expect([status, Object.keys(fields!)]).toEqual([400, [name]]);
});

test.each([undefined, "paged"])(
  "paging skips and repeats nothing while others post (q=%s)",
  async (q) => {
    const poster = await signUp(site);
    for (const model of "ABCDE") await poster.addCar({ make: "Paged", model });
    const { items } = await bob.call(routes.searchCars, { query: { q, limit: 100 } });

    const seen: string[] = [];
    let cursor: string | undefined;
    do {
      const [page] = await Promise.all([
        bob.call(routes.searchCars, { query: { q, cursor, limit: 3 } }),
        cursor && poster.addCar({ make: "Paged" }),
      ]);
      seen.push(...page.items.map(({ id }) => id));
      // The very car that the cursor points to may go, too.
      const last = page.items.at(-1)!;
      if (last.ownerId === poster.id) await poster.call(routes.deleteCar, { params: last });
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(seen).toEqual(items.map(({ id }) => id));
  },
);

test("going on sale puts an old car first in For Sale, and leaves its place in Explore", async () => {
  const onSale = { forSale: true, askingPrice: "9" };
  const old = await ann.addCar({ make: "Lancia", model: "Old" });
  const middle = await ann.addCar({ make: "Lancia", model: "Middle", ...onSale });
  await ann.addCar({ make: "Lancia", model: "New", ...onSale });
  const query = { forSale: true, limit: 1 };
  const cursor = (await bob.call(routes.searchCars, { query })).nextCursor!;

  await ann.call(routes.updateCar, { params: old, body: onSale });
  await ann.call(routes.updateCar, { params: middle, body: { askingPrice: "8", color: "Red" } });
  expect(await modelsFound({ forSale: true })).toEqual(["Old", "New", "Middle"]);
  expect(await modelsFound({ forSale: true, q: "lancia" })).toEqual(["Old", "New", "Middle"]);
  expect(await modelsFound({ forSale: true, cursor })).toEqual(["Middle"]);
  expect(await modelsFound({ q: "lancia" })).toEqual(["New", "Middle", "Old"]);
});

describe("a change holds at once", () => {
  test("of a car", async () => {
    const params = await ann.addCar({ make: "Saab", model: "Sonett" });
    const edit = (body: object) => ann.call(routes.updateCar, { params, body });
    await edit({ model: "Turbo", forSale: true, askingPrice: "40" });
    expect(await modelsFound({ q: "sonett" })).toEqual([]);
    expect(await modelsFound({ q: "saab", forSale: true })).toEqual(["Turbo"]);

    await edit({ private: true });
    expect(await modelsFound({ q: "saab" })).toEqual([]);
    expect(await modelsFound({ q: "saab" }, ann)).toEqual([]);
    await edit({ private: false });
    expect(await modelsFound({ q: "saab" })).toEqual(["Turbo"]);
    expect(await modelsFound({ q: "saab", forSale: true })).toEqual([]);

    const body = { id: params.id, price: "40", currency: "USD", soldOn: "2026-01-02" };
    await ann.call(routes.recordSale, { params, body });
    expect(await modelsFound({ q: "saab" })).toEqual([]);
  });

  test("of its owner", async () => {
    const cat = await signUp(site, { country: "SE" });
    await cat.addCar({ make: "Volvo", model: "Amazon", forSale: true, askingPrice: "9" });
    await cat.call(routes.updateMe, { body: { country: "NO" } });
    expect(await modelsFound({ country: "SE" })).toEqual([]);
    expect(await modelsFound({ country: "NO", forSale: true })).toEqual(["Amazon"]);
    expect(await modelsFound({ country: "no", q: "volvo" })).toEqual(["Amazon"]);

    await cat.call(routes.blockUser, { params: bob });
    expect(await modelsFound({})).not.toContain("Amazon");
    expect(await modelsFound({}, ann)).toContain("Amazon");

    await site.db
      .updateTable("users")
      .set({ suspendedAt: new Date() })
      .where("id", "=", cat.id)
      .execute();
    expect(await modelsFound({}, ann)).not.toContain("Amazon");
  });
});

test("collectors are found by the beginning of their handle, unless blocked", async () => {
  const handles = ["JDM_Kai", "jdm_lee", "jdmx", "jdm_rude"];
  const [, , , rude] = await Promise.all(handles.map((handle) => signUp(site, { handle })));
  await rude!.call(routes.blockUser, { params: bob });
  const find = async (q: string, cursor?: string) => {
    const page = await bob.call(routes.searchUsers, { query: { q, cursor, limit: 2 } });
    return { handles: page.items.map(({ handle }) => handle), cursor: page.nextCursor };
  };

  const first = await find("@Jdm");
  expect(first.handles).toEqual(["JDM_Kai", "jdm_lee"]);
  expect(await find("jdm", first.cursor!)).toEqual({ handles: ["jdmx"], cursor: null });
  expect(await find("jdm_")).toEqual({ handles: first.handles, cursor: null });
  expect((await find("%")).handles).toEqual([]);
});
