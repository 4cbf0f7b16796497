import { randomUUID } from "node:crypto";
import { routes, type NotificationType } from "@shelfpark/contract";
import { notify } from "@shelfpark/server/services/social/notifications";
import { expect, test } from "vitest";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";
import { openSocket } from "../support/socket";

const site = await siteForTests();

async function ownerAndFan() {
  const [owner, fan] = await Promise.all([signUp(site), signUp(site)]);
  return { owner, fan, car: await owner.addCar() };
}

const listOf = async (collector: Collector) =>
  (await collector.call(routes.listNotifications)).items;
const unreadOf = async (collector: Collector) =>
  (await collector.call(routes.countUnreadNotifications)).count;

function raise(to: Collector, type: NotificationType, actor: Collector, targetId: string) {
  return site.db
    .transaction()
    .execute((tx) => notify(tx, to.id, { type, actorId: actor.id, targetId }));
}

test("a like, a comment and a follow each say who did what, newest first", async () => {
  const { owner, fan, car } = await ownerAndFan();
  await fan.call(routes.likeCar, { params: car });
  await fan.call(routes.createComment, { params: car, body: { text: "What a find" } });
  await fan.call(routes.followUser, { params: owner });
  await owner.call(routes.createComment, { params: car, body: { text: "Thanks" } });

  const common = {
    userId: owner.id,
    actorId: fan.id,
    actor: { handle: fan.handle },
    read: false,
    gone: false,
  };
  const aboutCar = {
    ...common,
    targetId: car.id,
    title: "Nissan Skyline GT-R",
    thumbUrl: car.photos[0]!.thumbUrl,
  };
  expect(await listOf(owner)).toMatchObject([
    { ...common, type: "follow", targetId: fan.id, title: null },
    { ...aboutCar, type: "comment", text: "What a find" },
    { ...aboutCar, type: "like", text: null },
  ]);
  expect(await listOf(fan)).toEqual([]);
});

test("a like or follow that is retried, or taken back and given again, notifies once", async () => {
  const { owner, fan, car } = await ownerAndFan();
  for (const route of [routes.likeCar, routes.likeCar, routes.unlikeCar, routes.likeCar]) {
    await fan.call(route, { params: car });
  }
  for (const route of [
    routes.followUser,
    routes.followUser,
    routes.unfollowUser,
    routes.followUser,
  ]) {
    await fan.call(route, { params: owner });
    await owner.call(routes.readAllNotifications);
  }
  expect(await listOf(owner)).toMatchObject([{ type: "follow" }, { type: "like" }]);
});

test("a muted kind raises nothing, and the others still do", async () => {
  const { owner, fan, car } = await ownerAndFan();
  await owner.call(routes.updateMe, { body: { mutedNotifications: ["like", "comment"] } });
  await fan.call(routes.likeCar, { params: car });
  await fan.call(routes.createComment, { params: car, body: { text: "Hi" } });
  await fan.call(routes.followUser, { params: owner });
  expect(await listOf(owner)).toMatchObject([{ type: "follow" }]);
});

test("only their owner marks one or all as read", async () => {
  const { owner, fan, car } = await ownerAndFan();
  await fan.call(routes.likeCar, { params: car });
  await fan.call(routes.followUser, { params: owner });
  const params = (await listOf(owner))[0]!;
  await fan.call(routes.readNotification, { params });
  await fan.call(routes.readAllNotifications);
  expect(await unreadOf(owner)).toBe(2);

  await owner.call(routes.readNotification, { params });
  expect(await listOf(owner)).toMatchObject([{ read: true }, { read: false }]);
  await owner.call(routes.readAllNotifications);
  expect(await unreadOf(owner)).toBe(0);
});

test("what comes after marking all is unread, a further message too", async () => {
  const { owner, fan, car } = await ownerAndFan();
  const conversationId = randomUUID();
  await fan.call(routes.likeCar, { params: car });
  await raise(owner, "message", fan, conversationId);
  await owner.call(routes.readAllNotifications);
  await raise(owner, "message", fan, conversationId);
  expect(await listOf(owner)).toMatchObject([{ read: false }, { read: true }, { read: true }]);
  expect(await unreadOf(owner)).toBe(1);
});

test("the socket brings a notification just as the list has it", async () => {
  const { owner, fan, car } = await ownerAndFan();
  const socket = await openSocket(site.url, owner.accessToken);
  await socket.settle();
  await fan.call(routes.likeCar, { params: car });
  const { notification } = await socket.next("notification.new");
  expect([notification]).toEqual(await listOf(owner));
  await socket.close();
});

test("a long list pages to its end, and its unread count stops at 100", async () => {
  const { owner, fan, car } = await ownerAndFan();
  const row = { userId: owner.id, type: "comment", actorId: fan.id, targetId: car.id } as const;
  await site.db.insertInto("notifications").values(Array(130).fill(row)).execute();

  const first = await owner.call(routes.listNotifications, { query: { limit: 100 } });
  const second = await owner.call(routes.listNotifications, {
    query: { limit: 100, cursor: first.nextCursor! },
  });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(130);
  expect(second.nextCursor).toBeNull();
  expect(await unreadOf(owner)).toBe(100);
});

test("a deleted comment takes its notification along, and a deleted car's says it is gone", async () => {
  const { owner, fan, car } = await ownerAndFan();
  await fan.call(routes.likeCar, { params: car });
  const comment = await fan.call(routes.createComment, { params: car, body: { text: "Oops" } });
  await fan.call(routes.deleteComment, { params: { id: car.id, commentId: comment.id } });
  await owner.call(routes.deleteCar, { params: car });
  expect(await listOf(owner)).toMatchObject([
    { type: "like", gone: true, title: null, thumbUrl: null },
  ]);
});

test.each(["suspendedAt", "deletedAt"] as const)(
  "an actor vanishes once %s is set",
  async (column) => {
    const { owner, fan, car } = await ownerAndFan();
    await fan.call(routes.likeCar, { params: car });
    await site.db.updateTable("users").set(column, new Date()).where("id", "=", fan.id).execute();
    expect([await listOf(owner), await unreadOf(owner)]).toEqual([[], 0]);
  },
);

test("a car that turns private or is removed vanishes", async () => {
  const { owner, fan, car } = await ownerAndFan();
  await raise(fan, "wishlist", owner, car.id);
  await owner.call(routes.updateCar, { params: car, body: { private: true } });
  expect([await listOf(fan), await unreadOf(fan)]).toEqual([[], 0]);

  await owner.call(routes.updateCar, { params: car, body: { private: false } });
  expect(await listOf(fan)).toMatchObject([{ type: "wishlist", title: "Nissan Skyline GT-R" }]);

  await fan.call(routes.likeCar, { params: car });
  await site.db
    .updateTable("cars")
    .set({ removed: true, listed: false })
    .where("id", "=", car.id)
    .execute();
  expect([await listOf(fan), await listOf(owner)]).toEqual([[], []]);
});

test("a reply names its thread until that is removed, and a message names nothing", async () => {
  const { owner, fan } = await ownerAndFan();
  const board = await site.db.selectFrom("boards").select("id").executeTakeFirstOrThrow();
  const thread = {
    id: randomUUID(),
    boardId: board.id,
    authorId: owner.id,
    title: "Peg finds",
    body: "Show yours",
  };
  await site.db.insertInto("threads").values(thread).execute();
  await raise(owner, "message", fan, randomUUID());
  await raise(owner, "reply", fan, thread.id);
  const message = { type: "message", title: null, text: null, gone: false };
  expect(await listOf(owner)).toMatchObject([{ title: "Peg finds", gone: false }, message]);

  await site.db.updateTable("threads").set({ removed: true }).execute();
  expect(await listOf(owner)).toMatchObject([{ title: null, gone: true }, message]);
});
