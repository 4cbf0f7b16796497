import { randomUUID } from "node:crypto";
import { MAX_PENDING_REQUESTS, OTHER_MANUFACTURER_ID, routes } from "@shelfpark/contract";
import { describe, expect, test } from "vitest";
import { signUpAdmin } from "../support/admins";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [ann, bob, admin, otherAdmin] = await Promise.all([
  signUp(site),
  signUp(site),
  signUpAdmin(site),
  signUpAdmin(site),
]);

const ask = (who: Collector, name: string, id?: string) =>
  who.call(routes.requestManufacturer, { body: { name, id } });
const requestsOf = async (who: Collector) =>
  (await who.call(routes.listManufacturerRequests, { query: {} })).items;
const queue = async () => (await admin.call(routes.listRequestQueue, { query: {} })).items;
const approve = (params: { id: string }, name?: string) =>
  admin.call(routes.approveRequest, { params, body: { name } });
const waitingFor = (requestedManufacturer: string) => ({
  manufacturerId: OTHER_MANUFACTURER_ID,
  requestedManufacturer,
});

describe("a request", () => {
  test("for a listed name points to it, whatever its case, accents and punctuation", async () => {
    expect(await ask(ann, " hót-wheels! ")).toMatchObject({
      status: "approved",
      manufacturerId: ann.manufacturerId("Hot Wheels"),
    });
    expect(await queue()).toEqual([]);
  });

  test("is made once however often it is sent, also after its rejection", async () => {
    const cat = await signUp(site);
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => ask(cat, "Tinhaus", id)));
    expect(await ask(cat, "TIN HAUS")).toMatchObject({ id, name: "Tinhaus", status: "pending" });
    expect(
      await bob.refusal(routes.requestManufacturer, { body: { id, name: "Mine" } }),
    ).toMatchObject({ status: 409 });

    await admin.call(routes.rejectRequest, { params: { id } });
    await ask(cat, "Tinhaus", id);
    expect(await requestsOf(cat)).toMatchObject([{ id, status: "rejected" }]);
  });

  test.each(["", " ?! ", "x".repeat(61)])("is refused for the name %j", async (name) => {
    const refusal = await ann.refusal(routes.requestManufacturer, { body: { name } });
    expect(refusal).toMatchObject({ status: 400, fields: { name: expect.any(String) } });
  });
});

describe("an approval", () => {
  test("corrects the spelling, settles equal requests and moves the cars that wait", async () => {
    const request = await ask(ann, "Zamak Wroks");
    await ask(bob, "zamak-wroks");
    await ask(bob, "Zamak Works");
    const early = await bob.addCar(waitingFor("zamak-wroks"));
    const placed = await bob.addCar({ requestedManufacturer: "Zamak Wroks" });
    expect(await queue()).toMatchObject([
      { id: request.id, requestCount: 2, userHandle: ann.handle },
      { name: "Zamak Works", requestCount: 1 },
    ]);
    expect(await admin.call(routes.getQueueCounts)).toEqual({ requests: 2, reports: 0 });

    const maker = await approve(request, "Zamak Works");
    const settled = { status: "approved", manufacturerId: maker.id };
    expect(await requestsOf(bob)).toMatchObject([settled, settled]);
    expect((await ann.call(routes.listManufacturers)).items).toContainEqual(maker);

    const moved = { manufacturerId: maker.id, requestedManufacturer: null };
    expect(await bob.call(routes.getCar, { params: early })).toMatchObject(moved);
    expect(await bob.call(routes.getCar, { params: placed })).toEqual(placed);
    expect(await ann.addCar(waitingFor("Zamak Wroks"))).toMatchObject(moved);
    const found = await admin.call(routes.searchCars, { query: { manufacturer: maker.id } });
    expect(found.items).toHaveLength(2);
  });

  test("onto a listed manufacturer adds none, and later requests follow it", async () => {
    const matchbox = ann.manufacturerId("Matchbox");
    expect(await approve(await ask(ann, "Machbox"), "matchbox")).toMatchObject({
      id: matchbox,
      name: "Matchbox",
    });
    expect(await ask(bob, "Machbox")).toMatchObject({
      status: "approved",
      manufacturerId: matchbox,
    });
  });

  test("misses no car that is saved at the same moment", async () => {
    const request = await ask(ann, "Racing Line");
    const bodies = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => ann.carInput(waitingFor("Racing Line"))),
    );
    const saving = bodies.map((body) => ann.call(routes.createCar, { body }));
    const [maker] = await Promise.all([approve(request), ...saving]);
    for (const params of bodies) {
      expect((await ann.call(routes.getCar, { params })).manufacturerId).toBe(maker.id);
    }
  });

  test("and a rejection at once cause one action", async () => {
    const params = await ask(ann, "Dueling Diecast");
    const replies = await Promise.all([
      admin.send(routes.approveRequest, { params, body: {} }),
      otherAdmin.send(routes.approveRequest, { params, body: { name: "Duelling Diecast" } }),
      otherAdmin.send(routes.rejectRequest, { params }),
    ]);
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(2);
    const log = site.db.selectFrom("adminLog").select("id").where("requestId", "=", params.id);
    expect(await log.execute()).toHaveLength(1);
  });
});

describe("the catalog", () => {
  test("takes a new manufacturer once, with the requests and cars that wait for it", async () => {
    await ask(bob, "Etoile Minis");
    const car = await ann.addCar(waitingFor("etoile minis"));
    const { id } = await admin.call(routes.addManufacturer, {
      body: { name: "Étoile Minis", country: "FR" },
    });
    expect((await requestsOf(bob))[0]).toMatchObject({ status: "approved", manufacturerId: id });
    expect(await ann.call(routes.getCar, { params: car })).toMatchObject({ manufacturerId: id });
    expect(
      await admin.refusal(routes.addManufacturer, { body: { name: "ETOILE-MINIS" } }),
    ).toMatchObject({ status: 409 });
  });

  test("keeps a deactivated manufacturer on its cars, and off new ones", async () => {
    const params = await admin.call(routes.addManufacturer, { body: { name: "Bygone Toys" } });
    const manufacturerId = params.id;
    const car = await ann.addCar({ manufacturerId });
    await admin.call(routes.setManufacturerActive, { params, body: { active: false } });
    expect(await ann.call(routes.updateCar, { params: car, body: { color: "Red" } })).toMatchObject(
      { manufacturerId },
    );
    const body = await ann.carInput({ manufacturerId });
    expect(await ann.refusal(routes.createCar, { body })).toMatchObject({ status: 400 });
    expect(await ask(ann, "Bygone Toys")).toMatchObject({ status: "pending" });

    await admin.call(routes.setManufacturerActive, { params, body: { active: true } });
    expect(await ann.call(routes.createCar, { body })).toMatchObject({ manufacturerId });
    expect(await queue()).toEqual([]);
    expect((await admin.call(routes.listAdminLog, { query: { limit: 3 } })).items).toMatchObject([
      { action: "reactivate_manufacturer", name: "Bygone Toys", adminHandle: admin.handle },
      { action: "deactivate_manufacturer" },
      { action: "add_manufacturer" },
    ]);
  });

  test("always offers Other", async () => {
    const request = { params: { id: OTHER_MANUFACTURER_ID }, body: { active: false } };
    expect(await admin.refusal(routes.setManufacturerActive, request)).toMatchObject({
      code: "other_stays",
    });
  });

  test("takes a new scale once, in its place", async () => {
    await admin.call(routes.addScale, { body: { ratio: 43.5 } });
    const labels = (await ann.call(routes.listScales)).items.map(({ label }) => label);
    expect(labels.slice(42, 45)).toEqual(["1:43", "1:43.5", "1:44"]);
    expect(await admin.refusal(routes.addScale, { body: { ratio: 64 } })).toMatchObject({
      status: 409,
    });
    expect(await admin.refusal(routes.addScale, { body: { ratio: 0 } })).toMatchObject({
      status: 400,
    });
  });
});

test("pending requests have a limit, and the queue pages through them", async () => {
  const dan = await signUp(site);
  const names = Array.from({ length: MAX_PENDING_REQUESTS }, (_, index) => `maker${index}`);
  await site.db
    .insertInto("manufacturerRequests")
    .values(names.map((name) => ({ userId: dan.id, name, nameKey: name })))
    .execute();
  expect(
    await dan.refusal(routes.requestManufacturer, { body: { name: "One more" } }),
  ).toMatchObject({ code: "too_many_pending" });

  const first = await admin.call(routes.listRequestQueue, { query: { limit: 60 } });
  const rest = await admin.call(routes.listRequestQueue, {
    query: { limit: 60, cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(names);
});
