import { randomUUID } from "node:crypto";
import { CAR_SORTS, routes } from "@shelfpark/contract";
import { recomputeRankings } from "@shelfpark/server/services/rankings";
import { alertWishersJob } from "@shelfpark/server/services/wishes";
import { expect, test } from "vitest";
import { replyTo, startThread } from "../support/boards";
import { startChat } from "../support/chat";
import { signUp } from "../support/collectors";
import { jobFinished } from "../support/jobs";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [{ ann, bob, ...chat }, cat] = await Promise.all([startChat(site), signUp(site)]);
const manufacturer = ann.manufacturerId("Hot Wheels");
const sale = { id: randomUUID(), price: "7654.32", currency: "USD", soldOn: "2011-11-11" };
const ownerOnly = {
  purchasePrice: "9876.54",
  purchaseDate: "2012-12-12",
  storagePlace: "Attic safe",
  privateNote: "Cracked blister",
};

// Bob meets each of Ann's cars in every way there is, and then she takes most out of sight.
await bob.addCar({ owned: false });
await bob.call(routes.followUser, { params: ann });
await ann.call(routes.updateMe, { body: { hideValues: true } });
const album = await ann.call(routes.createAlbum, { body: { name: "Gifts for Bob" } });
const cars = [];
for (const notes of ["On show", "Turned private", "Sold out", "Only planned"]) {
  const listing = { forSale: true, askingPrice: "9", currentValue: "8765.43" };
  const car = await ann.addCar({ ...ownerOnly, ...listing, notes, albumIds: [album.id] });
  await bob.call(routes.likeCar, { params: car });
  await bob.socket.say(chat.id, { text: "Is it mint?", carId: car.id });
  await cat.call(routes.createComment, { params: car, body: { text: notes } });
  cars.push(car);
}
const [shown, ...hidden] = cars;
const unposted = await ann.call(routes.createUnpostedCar, {
  body: await ann.carInput({ photoKeys: [], notes: "Not photographed" }),
});
await ann.socket.say(chat.id, { text: "And this?", carId: unposted.id });

const annsThread = await startThread(ann, { title: "Ann's thread" });
const places = [annsThread];
for (const other of [bob, cat]) {
  const [car, thread] = [await other.addCar(), await startThread(other, { board: "Finds" })];
  await ann.call(routes.followUser, { params: other });
  await ann.call(routes.createComment, { params: car, body: { text: "Ann's comment" } });
  await replyTo(ann, thread, { body: "Ann's reply" });
  places.push(car, thread);
}
await jobFinished(site.db, alertWishersJob);
await recomputeRankings(site);
await ann.call(routes.updateCar, { params: hidden[0], body: { private: true } });
await ann.call(routes.recordSale, { params: hidden[1], body: sale });
await ann.call(routes.updateCar, { params: hidden[2], body: { owned: false, forSale: false } });

const ids = [ann, bob, cat, chat, unposted, ...cars, ...places, { id: annsThread.boardId }];
const QUERIES = {
  "/cars": [{}, { q: "skyline" }, { forSale: true }, { following: true }, { wishlist: true }],
  "/users/:id/cars": CAR_SORTS.map((sort) => ({ sort })),
  "/export": [{ format: "csv" }],
  "/rankings": [
    ...["accounts", "liked_30_days", "liked_all_time"].map((type) => ({ type })),
    { type: "manufacturer", manufacturer },
  ],
};

/** Reads every route with every id, and gives a way to ask which routes showed a text. */
async function readEverything(reader) {
  const replies = [];
  for (const route of Object.values(routes).filter(({ method }) => method === "GET")) {
    const requests = (route.params ? ids : [{}]).flatMap((params) =>
      (QUERIES[route.path] ?? [{}]).map(async (query) =>
        (await reader.send(route, { params, query })).text(),
      ),
    );
    replies.push([route.path, (await Promise.all(requests)).join()]);
  }
  return (text) => replies.flatMap(([path, reply]) => (reply.includes(text) ? path : []));
}

const secrets = [
  ...Object.values(ownerOnly),
  ...[unposted, ...hidden].flatMap((car) => [car.id, car.notes, ...car.photoKeys]),
  ...[ann.email, album.id, album.name, shown.currentValue, sale.price, sale.soldOn],
];
const published = [shown.id, shown.notes, annsThread.title, "Ann's comment", "Ann's reply"];

test("no route shows another collector a private field, or a car that is out of sight", async () => {
  const [toAnn, toBob] = [await readEverything(ann), await readEverything(bob)];
  for (const secret of secrets) {
    expect(toAnn(secret), secret).not.toEqual([]);
    expect(toBob(secret), secret).toEqual([]);
  }
  for (const text of published) expect(toBob(text), text).not.toEqual([]);
});

test.each([
  ["blocked", ann, bob],
  ["blocking", bob, ann],
])("a %s collector is left with only their conversation", async (_, blocker, blocked) => {
  await blocker.call(routes.blockUser, { params: blocked });
  const toBob = await readEverything(bob);
  await blocker.call(routes.unblockUser, { params: blocked });
  for (const text of [...secrets, ...published]) expect(toBob(text), text).toEqual([]);
  for (const path of [ann.handle, ann.id].flatMap(toBob)) {
    expect(path).toMatch(/^\/(conversations|blocks)/);
  }
});
