import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { updateUser } from "@shelfpark/server/models/accounts/users";
import { newCarRecord } from "@shelfpark/server/services/cars/cars";
import { writeCars } from "@shelfpark/server/services/cars/carWrites";
import { changeCollection } from "@shelfpark/server/services/cars/collection";
import { expect, test } from "vitest";
import { addUnpostedCars } from "../support/collections";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();

/** Each call goes on from the last, as a device's do. */
function deviceOf(owner: Collector) {
  let cursor: string | undefined;
  return async () => {
    const page = await owner.call(routes.sync, { query: { cursor } });
    cursor = page.cursor;
    return page;
  };
}

test("a sync brings only what changed in one's own collection", async () => {
  const [ann, bob] = [await signUp(site), await signUp(site)];
  const [edited, deleted] = [await ann.addCar(), await ann.addCar(), await ann.addCar()];
  const sync = deviceOf(ann);
  expect(await sync()).toMatchObject({ reset: true, cars: { length: 3 }, albums: { length: 3 } });

  await bob.addCar();
  expect(await sync()).toMatchObject({ reset: false, cars: [], deletedCarIds: [], albums: null });

  await ann.call(routes.updateCar, { params: edited, body: { purchasePrice: "3.00" } });
  await ann.call(routes.deleteCar, { params: deleted });
  const page = await sync();
  expect(page).toMatchObject({
    cars: [{ id: edited.id, purchasePrice: "3.00" }],
    deletedCarIds: [deleted.id],
  });
  expect(JSON.stringify(page).length).toBeLessThan(5000);
});

test("deleting an album syncs the albums and the cars that were in it", async () => {
  const ann = await signUp(site);
  const album = await ann.call(routes.createAlbum, { body: { name: "Vans" } });
  const car = await ann.addCar({ albumIds: [album.id] });
  const sync = deviceOf(ann);
  await sync();
  await ann.call(routes.deleteAlbum, { params: album });
  expect(await sync()).toMatchObject({
    cars: [{ id: car.id, albumIds: [] }],
    albums: { length: 3 },
  });
});

test("one write can span pages, and an edit between two pages isn't missed", async () => {
  const ann = await signUp(site);
  const ids = await addUnpostedCars(site, ann, 1005);
  const sync = deviceOf(ann);
  const first = await sync();
  const { id } = first.cars[0]!;
  await ann.call(routes.updateCar, { params: { id }, body: { color: "Red" } });
  const second = await sync();

  expect([first.hasMore, second.hasMore, second.cars.length]).toEqual([true, false, 6]);
  expect(second.cars).toContainEqual(expect.objectContaining({ id, color: "Red" }));
  expect(new Set([...first.cars, ...second.cars].map((car) => car.id))).toEqual(new Set(ids));
});

test("a write that commits after a sync comes with the next one", async () => {
  const ann = await signUp(site);
  const sync = deviceOf(ann);
  const id = randomUUID();
  await changeCollection(site.db, ann.id, async (collection) => {
    await writeCars(collection, [{ after: newCarRecord(collection, { id, model: "Late" }) }]);
    expect((await sync()).cars).toEqual([]);
  });
  expect((await sync()).cars).toMatchObject([{ id }]);
});

test("a device that is ahead of a restored server starts again", async () => {
  const ann = await signUp(site);
  const car = await ann.addCar();
  await ann.call(routes.createAlbum, { body: { name: "After the backup" } });
  const sync = deviceOf(ann);
  await sync();
  await updateUser(site.db, ann.id, { revision: 1, albumsRevision: 0 });
  expect(await sync()).toMatchObject({ reset: true, cars: [{ id: car.id }] });
});

test("a cursor that the server didn't make is refused", async () => {
  const ann = await signUp(site);
  expect(await ann.refusal(routes.sync, { query: { cursor: "nonsense" } })).toMatchObject({
    status: 400,
  });
});
