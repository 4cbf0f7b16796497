import { cp, readFile } from "node:fs/promises";
import { photoUrl, routes } from "@shelfpark/contract";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { clusterForTest } from "../support/cluster";
import { signIn } from "../support/collectors";
import { driftedCounters } from "../support/drift";

const fixture = (name) => new URL(`../fixtures/v1/${name}`, import.meta.url);

async function upgradedSite() {
  const site = await clusterForTest();
  await sql.raw(`${await readFile(fixture("database.sql"), "utf8")} reset all`).execute(site.db);
  await cp(fixture("media"), site.env.MEDIA_DIR, { recursive: true });
  await site.start();
  return site;
}

test("a database and photos in the first format open whole", async () => {
  const site = await upgradedSite();
  const [ann, bob] = [
    await signIn(site, "ann@example.test"),
    await signIn(site, "bob@example.test"),
  ];
  const list = async (client, route, params, query = {}) =>
    (await client.call(route, { params, query })).items;

  expect(await ann.call(routes.getMe)).toMatchObject({
    handle: "Ann",
    postCount: 2,
    followerCount: 1,
    subscriptionStatus: "active",
  });
  expect(await ann.call(routes.getStats, { query: {} })).toMatchObject({
    totalValue: "69.00",
    currency: "EUR",
    carCount: 1,
  });
  const { cars, albums } = await ann.call(routes.sync, { query: {} });
  expect(cars.map(({ model }) => model).sort()).toEqual(["130 RS", "DS 21", "Skyline GT-R"]);

  const [car] = await list(bob, routes.searchCars, undefined, { q: "citroen", forSale: true });
  expect(await ann.call(routes.updateCar, { params: car, body: { color: "Gris" } })).toMatchObject({
    year: 1968,
    askingPrice: "40.00",
    purchasePrice: "19.99",
    purchaseDate: "2025-03-31",
    privateNote: "From Lyon",
    likeCount: 1,
    sales: [{ price: "38.00", soldOn: "2026-06-01" }],
    albumIds: [albums.find(({ name }) => name === "Rallye 🏁").id],
  });
  expect(await list(ann, routes.listComments, car)).toMatchObject([{ text: "Très belle" }]);
  expect(await list(ann, routes.listBlocks)).toMatchObject([{ handle: "Cat" }]);
  expect(await bob.call(routes.getQueueCounts)).toEqual({ requests: 1, reports: 1 });
  expect(
    await ann.call(routes.createImport, { body: {}, file: "Make,Model\nŠkoda,130 RS\n" }),
  ).toMatchObject({ created: 0 });

  const [thread] = await list(
    ann,
    routes.listThreads,
    (await list(ann, routes.listBoards)).find((board) => board.lastActivityAt),
  );
  const [message] = await list(
    ann,
    routes.listMessages,
    (await list(ann, routes.listConversations))[0],
    { after: 1 },
  );
  for (const photo of [car.photos[0], thread.photos[0], message.image]) {
    expect((await fetch(photo.url)).status).toBe(200);
  }
  const medium = await fetch(photoUrl(site.url, car.photos[0].key, "medium.webp"));
  expect([medium.status, medium.headers.get("content-type")]).toEqual([200, "image/jpeg"]);
  expect(await driftedCounters(site.db)).toEqual([]);
});

test("an upgraded database has the columns and indexes of a new one", async () => {
  const fresh = await clusterForTest();
  const [upgraded] = await Promise.all([upgradedSite(), fresh.start()]);
  const shape = sql`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default)
    from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public' order by 1`;
  expect((await shape.execute(upgraded.db)).rows).toEqual((await shape.execute(fresh.db)).rows);
});
