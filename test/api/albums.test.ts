import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const ann = await signUp(await siteForTests());

test("the three default albums start empty, and can be renamed but not deleted", async () => {
  const { items } = await ann.call(routes.listAlbums);
  expect(items.map(({ name, carIds }) => [name, carIds])).toEqual([
    ["Wishlist", []],
    ["Favorites", []],
    ["Display", []],
  ]);
  expect(
    await ann.call(routes.renameAlbum, { params: items[2], body: { name: " Cabinet " } }),
  ).toMatchObject({ name: "Cabinet", kind: "display" });
  expect(await ann.refusal(routes.deleteAlbum, { params: items[2] })).toMatchObject({
    status: 400,
  });
});

test("an album is made once, and deleting it keeps its cars", async () => {
  const body = { id: randomUUID(), name: "Rally" };
  const album = await ann.call(routes.createAlbum, { body });
  const car = await ann.addCar({ albumIds: [album.id] });
  const gone = await ann.addCar({ albumIds: [album.id] });
  await ann.call(routes.deleteCar, { params: gone });
  expect(await ann.call(routes.createAlbum, { body })).toEqual({ ...album, carIds: [car.id] });

  await ann.call(routes.deleteAlbum, { params: album });
  expect((await ann.call(routes.getCar, { params: car })).albumIds).toEqual([]);
  expect((await ann.call(routes.listAlbums)).items).toHaveLength(3);
});
