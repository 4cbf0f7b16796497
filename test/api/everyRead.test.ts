import { randomUUID } from "node:crypto";
import { CAR_SORTS, routes } from "@shelfpark/contract";
import { startSession } from "@shelfpark/server/services/accounts/sessions";
import { recomputeRankings } from "@shelfpark/server/services/community/rankings";
import { promoteToAdmin } from "@shelfpark/server/services/moderation/admins";
import { alertWishersJob } from "@shelfpark/server/services/search/wishes";
import { DefaultQueryExecutor } from "kysely";
import { expect, test, vi } from "vitest";
import { replyTo, startThread } from "../support/boards";
import { signUp } from "../support/collectors";
import { jobFinished } from "../support/jobs";
import { report } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";
import { openSocket } from "../support/socket";

const site = await siteForTests();
const ann = await signUp(site, { handle: "ann_seen" });
const [bob, cat, ...crowd] = await Promise.all([1, 2, 3, 4].map(() => signUp(site)));

const ownersAlone = {
  purchasePrice: "7001.01",
  purchaseDate: "1987-06-05",
  storagePlace: "Under the stairs",
  privateNote: "Overpaid",
};
const sale = { id: randomUUID(), price: "7002.02", currency: "USD", soldOn: "1988-07-06" };
const album = await ann.call(routes.createAlbum, { body: { name: "AnnsAlbum" } });
const addCar = (model, fields) =>
  ann.addCar({ model, currentValue: "7003.03", albumIds: [album.id], ...ownersAlone, ...fields });

// Others meet each car while it is public, so that chats, notifications and rankings refer to it.
await bob.addCar({ model: "Private Car", owned: false });
const cars = [
  await addCar("ShownCar", { quantity: 2, askingPrice: "7004.04" }),
  await addCar("PrivateCar", { forSale: true, askingPrice: "1" }),
  await addCar("SoldCar"),
  await addCar("PlannedCar"),
];
const catsCar = await cat.addCar();
const [annsThread, catsThread] = [
  await startThread(ann, { title: "AnnsThread" }),
  await startThread(cat),
];
await replyTo(ann, catsThread, { body: "AnnsReply" });
await ann.call(routes.createComment, { params: catsCar, body: { text: "AnnsComment" } });

const conversations = [];
for (const fan of [bob, cat, ...crowd]) {
  await ann.call(routes.likeCar, { params: await fan.addCar() });
  await ann.call(routes.followUser, { params: fan });
  await fan.call(routes.followUser, { params: ann });
  await replyTo(fan, annsThread);
  const conversation = await fan.call(routes.startConversation, { body: { userId: ann.id } });
  const socket = await openSocket(site.url, fan.accessToken);
  for (const car of cars) {
    await fan.call(routes.likeCar, { params: car });
    await fan.call(routes.createComment, { params: car, body: { text: "Nice" } });
    await socket.say(conversation.id, { text: "This one?", carId: car.id });
  }
  await socket.close();
  conversations.push(conversation);
}
await recomputeRankings(site);
await jobFinished(site.db, alertWishersJob);

await ann.call(routes.recordSale, { params: cars[0], body: sale });
await ann.call(routes.updateCar, { params: cars[1], body: { private: true } });
await ann.call(routes.recordSale, { params: cars[2], body: sale });
await ann.call(routes.updateCar, { params: cars[3], body: { owned: false } });
cars.push(
  await ann.call(routes.createUnpostedCar, { body: { id: randomUUID(), model: "UnpostedCar" } }),
);

const ids = [
  ann,
  cat,
  catsCar,
  annsThread,
  catsThread,
  { id: annsThread.boardId },
  ...cars,
  ...conversations,
].map(({ id }) => ({ id }));
const QUERIES = {
  "/cars": [
    {},
    { forSale: true },
    { following: true },
    { wishlist: true },
    ...cars.map(({ model }) => ({ q: model })),
  ],
  "/users": [{ q: "ann" }, { q: "fan" }],
  "/users/:id/cars": CAR_SORTS.map((sort) => ({ sort })),
  "/rankings": [
    {},
    { type: "liked_30_days" },
    { type: "liked_all_time" },
    { type: "manufacturer", manufacturer: catsCar.manufacturerId },
  ],
  "/export": [{ format: "csv" }],
};
const reads = Object.values(routes)
  .filter((route) => route.method === "GET" && route !== routes.openApi)
  .flatMap((route) =>
    (route.params ? ids : [undefined]).flatMap((params) =>
      (QUERIES[route.path] ?? [{}]).map((query) => ({ route, params, query })),
    ),
  );

/** Which of the texts the reader meets on any route, with any id. */
async function foundBy(reader, texts, among = reads) {
  const replies = await Promise.all(
    among.map(async ({ route, ...request }) => (await reader.send(route, request)).text()),
  );
  return texts.filter((text) => replies.some((reply) => reply.includes(text)));
}

test("no route shows another collector what is the owner's alone", async () => {
  const secrets = [
    ...Object.values(ownersAlone),
    sale.price,
    sale.soldOn,
    "7004.04",
    ann.email,
    album.id,
    album.name,
    ...cars.slice(1).flatMap(({ id, model }) => [id, model]),
    cars[1].photoKeys[0],
  ];
  expect(await foundBy(ann, secrets)).toEqual(secrets);
  expect(await foundBy(bob, secrets)).toEqual([]);
  expect(await bob.call(routes.getUser, { params: ann })).toMatchObject({ carCount: 1 });
});

test("no route shows hidden values", async () => {
  expect(await foundBy(bob, ["7003.03"])).toEqual(["7003.03"]);
  await ann.call(routes.updateMe, { body: { hideValues: true } });
  expect(await foundBy(bob, ["7003.03"])).toEqual([]);
});

test.each([
  ["by", ann, bob],
  ["of", bob, ann],
])("a block %s a collector hides all that they have shown", async (_, blocker, blocked) => {
  const content = ["ShownCar", cars[0].photoKeys[0], "AnnsThread", "AnnsReply", "AnnsComment"];
  expect(await foundBy(bob, content)).toEqual(content);

  await blocker.call(routes.blockUser, { params: blocked });
  expect(await foundBy(bob, content)).toEqual([]);
  // The conversation stays as evidence, and the list of blocks has to name whom it can unblock.
  const elsewhere = reads.filter(({ route }) => !/^\/(conversations|blocks)/.test(route.path));
  expect(await foundBy(bob, [ann.handle, ann.id], elsewhere)).toEqual([]);
  await blocker.call(routes.unblockUser, { params: blocked });
});

test("no route makes a query for each row", async () => {
  await promoteToAdmin(site.db, ann.email);
  await Promise.all(
    [1, 2, 3].map(async () => {
      const [rude, spammer] = await Promise.all([signUp(site), signUp(site)]);
      await startSession(site.ctx, ann.id, null);
      await startThread(cat);
      await ann.call(routes.requestManufacturer, { body: { name: rude.handle } });
      await report(cat, "car", await rude.addCar());
      await ann.call(routes.blockUser, { params: rude });
      await ann.call(routes.removeReported, { params: await report(cat, "user", spammer) });
    }),
  );
  for (const model of "ABC") {
    await ann.call(routes.createImport, { body: {}, file: `Make,Model\nFord,${model}\n` });
  }

  const executed = vi.spyOn(DefaultQueryExecutor.prototype, "executeQuery");
  const longest = new Map();
  for (const { route, ...request } of reads) {
    executed.mockClear();
    const reply = await (await ann.send(route, request)).text();
    const statements = executed.mock.calls.map(([query]) => query.sql);
    if (route.access !== "public") expect(statements.length).toBeGreaterThan(0);
    const timesRun = (statement) => statements.filter((other) => other === statement).length;
    expect(
      statements.filter((statement) => timesRun(statement) >= 3),
      route.path,
    ).toEqual([]);
    if (route.response?.shape?.items) {
      longest.set(
        route.path,
        Math.max(longest.get(route.path) ?? 0, JSON.parse(reply).items?.length ?? 0),
      );
    }
  }
  executed.mockRestore();
  // A list that never held three rows would have passed whatever it does.
  expect([...longest].filter(([, rows]) => rows < 3)).toEqual([]);
});
