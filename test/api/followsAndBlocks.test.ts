import { randomUUID } from "node:crypto";
import { routes, type Page } from "@shelfpark/contract";
import { describe, expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const threeCollectors = () => Promise.all([signUp(site), signUp(site), signUp(site)]);
const idsOf = ({ items }: Page<{ id: string }>) => items.map(({ id }) => id);

test("a profile holds only what is public, and counts only listed cars", async () => {
  const [ann, bob] = await threeCollectors();
  await Promise.all([ann.addCar(), ann.addCar({ private: true }), ann.addCar({ owned: false })]);
  await ann.call(routes.followUser, { params: bob });
  expect(await bob.call(routes.getUser, { params: ann })).toEqual({
    id: ann.id,
    handle: ann.handle,
    avatarUrl: null,
    country: null,
    carCount: 1,
    followerCount: 0,
    followingCount: 1,
    followed: false,
    followsYou: true,
    createdAt: expect.any(String),
  });
});

test("nobody follows or blocks themselves or an unknown collector", async () => {
  const ann = await signUp(site);
  for (const route of [routes.followUser, routes.blockUser]) {
    expect(await ann.refusal(route, { params: ann })).toMatchObject({ status: 400 });
    expect(await ann.refusal(route, { params: { id: "ann" } })).toMatchObject({ status: 400 });
    expect(await ann.refusal(route, { params: { id: randomUUID() } })).toMatchObject({
      status: 404,
    });
  }
});

test("a follow counts once, and shows in both lists until it ends", async () => {
  const [ann, bob, cat] = await threeCollectors();
  for (const fan of [bob, bob, cat]) await fan.call(routes.followUser, { params: ann });
  expect(await bob.call(routes.getUser, { params: ann })).toMatchObject({
    followerCount: 2,
    followed: true,
  });
  const first = await bob.call(routes.listFollowers, { params: ann, query: { limit: 1 } });
  const second = await bob.call(routes.listFollowers, {
    params: ann,
    query: { cursor: first.nextCursor! },
  });
  expect([idsOf(first), idsOf(second)]).toEqual([[cat.id], [bob.id]]);
  expect(idsOf(await cat.call(routes.listFollowing, { params: bob, query: {} }))).toEqual([ann.id]);

  for (const fan of [bob, bob]) await fan.call(routes.unfollowUser, { params: ann });
  expect(await ann.call(routes.getMe)).toMatchObject({ followerCount: 1 });
  expect(await bob.call(routes.getMe)).toMatchObject({ followingCount: 0 });
});

describe("a block", async () => {
  const [ann, bob, cat] = await threeCollectors();
  const catsCar = await cat.addCar();
  const sides = [
    { name: "the blocker", viewer: ann, other: bob, car: await bob.addCar() },
    { name: "the blocked", viewer: bob, other: ann, car: await ann.addCar() },
  ];
  for (const { viewer, other, car } of sides) {
    await viewer.call(routes.followUser, { params: other });
    await viewer.call(routes.followUser, { params: cat });
    await cat.call(routes.followUser, { params: viewer });
    await viewer.call(routes.likeCar, { params: car });
    await viewer.call(routes.createComment, { params: catsCar, body: { text: "Lovely" } });
  }
  await ann.call(routes.blockUser, { params: bob });
  await ann.call(routes.blockUser, { params: bob });

  test.each(sides)("keeps $name from reaching the other", async ({ viewer, other, car }) => {
    const userRoutes = [
      routes.getUser,
      routes.listUserCars,
      routes.listFollowers,
      routes.listFollowing,
      routes.followUser,
    ];
    const carRoutes = [routes.getCar, routes.likeCar, routes.listComments];
    const refusals = await Promise.all([
      ...userRoutes.map((route) => viewer.refusal(route, { params: other })),
      ...carRoutes.map((route) => viewer.refusal(route, { params: car })),
      viewer.refusal(routes.createComment, { params: car, body: { text: "Hello?" } }),
    ]);
    expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  });

  test.each(sides)("takes the other out of the lists that $name reads", async ({ viewer }) => {
    const comments = await viewer.call(routes.listComments, { params: catsCar, query: {} });
    expect(comments.items).toMatchObject([{ authorId: viewer.id }]);
    for (const route of [routes.listFollowers, routes.listFollowing]) {
      expect(idsOf(await viewer.call(route, { params: cat, query: {} }))).toEqual([viewer.id]);
    }
    expect((await viewer.call(routes.listNotifications)).items).toMatchObject([
      { actorId: cat.id },
    ]);
    expect(await viewer.call(routes.countUnreadNotifications)).toEqual({ count: 1 });
  });

  test.each(sides)("ends the follows of $name", async ({ viewer }) => {
    expect(await viewer.call(routes.getMe)).toMatchObject({ followerCount: 1, followingCount: 1 });
  });

  test("is listed and lifted only by its maker, and can be returned", async () => {
    const [dan, eve] = await threeCollectors();
    await eve.call(routes.followUser, { params: dan });
    await dan.call(routes.blockUser, { params: eve });
    await eve.call(routes.unblockUser, { params: dan });
    expect(idsOf(await dan.call(routes.listBlocks))).toEqual([eve.id]);
    expect(idsOf(await eve.call(routes.listBlocks))).toEqual([]);

    await eve.call(routes.blockUser, { params: dan });
    await dan.call(routes.unblockUser, { params: eve });
    expect(await dan.refusal(routes.getUser, { params: eve })).toMatchObject({ status: 404 });
    await eve.call(routes.unblockUser, { params: dan });
    expect(await dan.call(routes.getUser, { params: eve })).toMatchObject({ followsYou: false });
  });
});
