import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { newCarRecord } from "@shelfpark/server/services/cars/cars";
import { writeCars } from "@shelfpark/server/services/cars/carWrites";
import { changeCollection } from "@shelfpark/server/services/cars/collection";
import { alertWishersJob } from "@shelfpark/server/services/search/wishes";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { signUp, type Collector } from "../support/collectors";
import { jobFinished } from "../support/jobs";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const seller = await signUp(site);

type Fields = Parameters<Collector["addCar"]>[0];

const sell = (fields: Fields) => seller.addCar({ ...fields, forSale: true, askingPrice: "40" });

async function wish(wisher: Collector, fields: Fields) {
  const body = await wisher.carInput({ ...fields, owned: false, photoKeys: [] });
  return wisher.call(routes.createUnpostedCar, { body });
}

const alertsAreSent = () => jobFinished(site.db, alertWishersJob);

async function alertedCars(wisher: Collector) {
  await alertsAreSent();
  const { items } = await wisher.call(routes.listNotifications, { query: {} });
  return items.filter(({ type }) => type === "wishlist").map(({ targetId }) => targetId);
}

async function wishedCars(wisher: Collector) {
  const query = { forSale: true, wishlist: true };
  return (await wisher.call(routes.searchCars, { query })).items.map(({ id }) => id);
}

test("a wish with an item number asks for that release of that manufacturer", async () => {
  const wisher = await signUp(site);
  await wish(wisher, { model: "Silvia", itemNumber: "hkg 27" });
  await sell({ model: "Silvia", itemNumber: "HKG28" });
  await sell({
    model: "Silvia",
    itemNumber: "HKG27",
    manufacturerId: seller.manufacturerId("Tomica"),
  });
  const match = await sell({ model: "S15", itemNumber: "HKG-27" });

  expect(await alertedCars(wisher)).toEqual([match.id]);
  expect(await wishedCars(wisher)).toEqual([match.id]);
});

test("a wish without one asks for the scale, make and model", async () => {
  const wisher = await signUp(site);
  await wisher.addCar({ make: "citroen", model: "2-cv", owned: false });
  await sell({ make: "Citroën", model: "2CV", scaleId: seller.scaleId("1:18") });
  await seller.addCar({ make: "Citroën", model: "2CV" });
  const match = await sell({ make: "Citroën", model: "2CV", itemNumber: "A1" });

  expect(await alertedCars(wisher)).toEqual([match.id]);
  expect(await wishedCars(wisher)).toEqual([match.id]);
});

test("a wisher hears of a car once, however often it is listed or wished for", async () => {
  const wisher = await signUp(site);
  await wish(wisher, { model: "Patrol" });
  await wish(wisher, { model: "Patrol", itemNumber: "P1" });
  const params = await seller.addCar({ model: "Patrol", itemNumber: "P1", askingPrice: "40" });
  for (const forSale of [true, false, true]) {
    await seller.call(routes.updateCar, { params, body: { forSale } });
    expect(await alertedCars(wisher)).toEqual([params.id]);
  }
});

test("a corrected wish meets a corrected listing", async () => {
  const wisher = await signUp(site);
  const planned = await wish(wisher, { model: "Figgaro" });
  const car = await sell({ model: "Figarro" });
  await wisher.call(routes.updateCar, { params: planned, body: { model: "Figaro" } });
  expect(await alertedCars(wisher)).toEqual([]);
  await seller.call(routes.updateCar, { params: car, body: { model: "Figaro" } });
  expect(await alertedCars(wisher)).toEqual([car.id]);
});

test("no alert crosses a block or a mute, outlives its wish, or goes to the seller", async () => {
  const undoings: ((wisher: Collector, params: { id: string }) => Promise<unknown>)[] = [
    (wisher) => wisher.call(routes.blockUser, { params: seller }),
    (wisher) => seller.call(routes.blockUser, { params: wisher }),
    (wisher) => wisher.call(routes.updateMe, { body: { mutedNotifications: ["wishlist"] } }),
    (wisher, params) => wisher.call(routes.updateCar, { params, body: { owned: true } }),
    (wisher, params) => wisher.call(routes.deleteCar, { params }),
  ];
  const wishers = await Promise.all(
    undoings.map(async (undo) => {
      const wisher = await signUp(site);
      await undo(wisher, await wish(wisher, { model: "Cedric" }));
      return wisher;
    }),
  );
  await wish(seller, { model: "Cedric" });
  await sell({ model: "Cedric" });

  for (const wisher of [...wishers, seller]) expect(await alertedCars(wisher)).toEqual([]);
});

test("wishes that are written in bulk count too", async () => {
  const wisher = await signUp(site);
  const shared = {
    manufacturerId: wisher.manufacturerId("Hot Wheels"),
    model: "Any",
    owned: false,
  };
  await changeCollection(site.db, wisher.id, (collection) =>
    writeCars(
      collection,
      Array.from({ length: 1000 }, (_, index) => ({
        after: newCarRecord(collection, { ...shared, id: randomUUID(), itemNumber: `B${index}` }),
      })),
    ),
  );
  const match = await sell({ itemNumber: "B999" });
  expect(await alertedCars(wisher)).toEqual([match.id]);
  expect(await wishedCars(wisher)).toEqual([match.id]);
});

test("every one of a crowd of wishers is told", async () => {
  const planned = await wish(await signUp(site), { model: "Grail" });
  await sql`
    with crowd as (
      insert into users (email, handle)
      select n || '@example.test', 'crowd' || n from generate_series(1, 250) as n returning id
    ), copies as (
      insert into cars overriding system value
      select copy.* from crowd, cars,
        jsonb_populate_record(cars, jsonb_build_object('id', crowd.id, 'ownerId', crowd.id)) as copy
      where cars.id = ${planned.id} returning id
    )
    insert into wishes select id, id, token from copies, wishes where "carId" = ${planned.id}
  `.execute(site.db);

  const { id } = await sell({ model: "Grail" });
  await alertsAreSent();
  const told = await site.db
    .selectFrom("notifications")
    .select("userId")
    .where("targetId", "=", id)
    .execute();
  expect(told).toHaveLength(251);
});
