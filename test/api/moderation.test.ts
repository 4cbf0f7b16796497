import { randomUUID } from "node:crypto";
import { photoAt, routes, type ReportTargetType } from "@shelfpark/contract";
import { promoteToAdmin } from "@shelfpark/server/services/moderation/admins";
import { describe, expect, test } from "vitest";
import { signUpAdmin } from "../support/admins";
import { messagesAfter, signUpOnline } from "../support/chat";
import { signUp } from "../support/collectors";
import { haggle, report, threadWithReply } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [ann, bob, admin, otherAdmin] = await Promise.all([
  signUp(site),
  signUp(site),
  signUpAdmin(site),
  signUpAdmin(site),
]);

async function remove(type: ReportTargetType, target: { id: string }) {
  await admin.call(routes.removeReported, { params: await report(ann, type, target) });
}

const photoStatus = async (key: string) => (await fetch(photoAt(site.url, key).thumbUrl)).status;

describe("admin access", () => {
  test("is refused to a collector on every route under /admin", async () => {
    const adminRoutes = Object.values(routes).filter(({ path }) => path.startsWith("/admin"));
    expect(adminRoutes).toContain(routes.listReports);
    for (const route of adminRoutes) {
      expect((await ann.send(route, { params: { id: randomUUID() } })).status, route.path).toBe(
        403,
      );
    }
  });

  test("holds from the request after a promotion", async () => {
    const cat = await signUp(site);
    await promoteToAdmin(site.db, ` ${cat.email.toUpperCase()} `);
    expect((await cat.call(routes.listAdminLog, { query: {} })).items[0]).toMatchObject({
      action: "promote",
      userHandle: cat.handle,
    });
    await expect(promoteToAdmin(site.db, "nobody@example.test")).rejects.toThrow("No account");
  });
});

describe("removing", () => {
  test("a car takes it out of feeds and totals, ends its listing and refunds no post", async () => {
    const seller = await signUp(site);
    const params = await seller.addCar({ currentValue: "9", forSale: true, askingPrice: "40" });
    expect(await photoStatus(params.photoKeys[0]!)).toBe(200);
    await remove("car", params);

    expect(await ann.refusal(routes.getCar, { params })).toMatchObject({ status: 404 });
    expect((await ann.call(routes.searchCars, { query: {} })).items).toEqual([]);
    expect(await photoStatus(params.photoKeys[0]!)).toBe(404);
    const own = await seller.call(routes.getCar, { params });
    expect(own).toMatchObject({ removed: true, forSale: false });
    expect((await fetch(own.photos[0]!.url)).status).toBe(200);
    expect(await seller.call(routes.getMe)).toMatchObject({ postCount: 1, carCount: 0 });
    expect(await seller.call(routes.getStats, { query: {} })).toMatchObject({ totalValue: "0.00" });
  });

  test("a comment leaves a marker without its text", async () => {
    const params = await ann.addCar();
    await remove(
      "comment",
      await bob.call(routes.createComment, { params, body: { text: "Junk" } }),
    );
    const { items } = await ann.call(routes.listComments, { params, query: {} });
    expect(items).toMatchObject([{ removed: true }]);
    expect(JSON.stringify(items)).not.toContain("Junk");
  });

  test.each([
    ["thread", "threads"],
    ["reply", "replies"],
  ] as const)("a %s hides its photos", async (type, table) => {
    const post = (await threadWithReply(bob))[type];
    await remove(type, post);
    const removed = await site.db
      .selectFrom(table)
      .select("id")
      .where("removed", "=", true)
      .execute();
    expect(removed).toEqual([{ id: post.id }]);
    expect(await photoStatus(post.photoKeys[0]!)).toBe(404);
  });

  test("a message leaves a marker without its text or image", async () => {
    const message = await haggle(site, ann, bob);
    await remove("message", message);
    const [shown] = await messagesAfter(ann, message.conversationId, 1);
    expect(shown).toMatchObject({ id: message.id, removed: true });
    expect(JSON.stringify(shown)).not.toMatch(/Wire the money|\/media\//);
  });

  test("a user suspends them, still signed in, until that is lifted", async () => {
    const cheat = await signUpOnline(site);
    const avatarKey = await cheat.upload("avatar");
    await cheat.call(routes.updateMe, { body: { avatarKey } });
    const params = await cheat.addCar();
    await remove("user", cheat);

    expect(await cheat.socket.closed).toBe(4401);
    expect(await cheat.call(routes.getMe)).toMatchObject({ suspended: true });
    expect(await cheat.refusal(routes.getCar, { params })).toMatchObject({
      status: 403,
      code: "suspended",
    });
    expect(await ann.refusal(routes.getCar, { params })).toMatchObject({ status: 404 });
    expect(await photoStatus(avatarKey)).toBe(404);

    await remove("user", await signUp(site));
    const { nextCursor } = await admin.call(routes.listSuspensions, { query: { limit: 1 } });
    const { items } = await admin.call(routes.listSuspensions, { query: { cursor: nextCursor! } });
    expect(items).toMatchObject([{ handle: cheat.handle }]);

    await admin.call(routes.liftSuspension, { params: cheat });
    expect(await cheat.call(routes.getMe)).toMatchObject({ suspended: false });
    expect(await ann.call(routes.getCar, { params })).toMatchObject({ id: params.id });
    expect(await photoStatus(avatarKey)).toBe(200);
    expect((await admin.call(routes.listAdminLog, { query: {} })).items[0]).toMatchObject({
      action: "lift_suspension",
      userHandle: cheat.handle,
    });
  });

  test("oneself is refused, and leaves the report open", async () => {
    const params = await report(ann, "user", admin);
    expect(await admin.refusal(routes.removeReported, { params })).toMatchObject({
      code: "own_account",
    });
    await otherAdmin.call(routes.dismissReport, { params });
  });
});

test("dismissing closes every report on the target and leaves it up", async () => {
  const car = await admin.addCar();
  await report(ann, "car", car);
  await admin.call(routes.dismissReport, { params: await report(bob, "car", car) });
  expect(await admin.call(routes.getQueueCounts)).toMatchObject({ reports: 0 });
  expect(await ann.call(routes.getCar, { params: car })).toMatchObject({ id: car.id });
});

test("two admins at once cause one action", async () => {
  const seller = await signUp(site);
  const car = await seller.addCar();
  const [first, second] = await Promise.all([report(ann, "car", car), report(bob, "car", car)]);
  const replies = await Promise.all([
    admin.send(routes.removeReported, { params: first }),
    otherAdmin.send(routes.removeReported, { params: second }),
    otherAdmin.send(routes.dismissReport, { params: first }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  const { items } = await admin.call(routes.listAdminLog, { query: {} });
  expect(items.filter(({ userHandle }) => userHandle === seller.handle)).toHaveLength(1);
});
