import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { describe, expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [ann, bob, cat] = await Promise.all([signUp(site), signUp(site), signUp(site)]);

describe("a like", () => {
  test("counts once however often it is sent or taken back", async () => {
    const params = await ann.addCar();
    for (const fan of [bob, bob, cat]) await fan.call(routes.likeCar, { params });
    expect(await bob.call(routes.getCar, { params })).toMatchObject({ likeCount: 2, liked: true });

    for (const fan of [bob, bob]) await fan.call(routes.unlikeCar, { params });
    expect(await bob.call(routes.getCar, { params })).toMatchObject({ likeCount: 1, liked: false });
  });

  test("is refused on one's own car", async () => {
    const params = await ann.addCar();
    expect(await ann.refusal(routes.likeCar, { params })).toMatchObject({
      status: 400,
      code: "own_car",
    });
  });
});

test("a private, planned or unknown car answers 404 to likes and comments", async () => {
  const cars = [
    await ann.addCar({ private: true }),
    await ann.addCar({ owned: false }),
    { id: randomUUID() },
  ];
  for (const params of cars) {
    const refusals = await Promise.all([
      bob.refusal(routes.likeCar, { params }),
      bob.refusal(routes.unlikeCar, { params }),
      bob.refusal(routes.listComments, { params }),
      bob.refusal(routes.createComment, { params, body: { text: "Nice" } }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  }
});

describe("comments", () => {
  test("page newest first, with no repeat while more arrive", async () => {
    const params = await ann.addCar();
    const say = (text: string) => bob.call(routes.createComment, { params, body: { text } });
    for (const text of ["one", "two", "three"]) await say(text);

    const first = await cat.call(routes.listComments, { params, query: { limit: 2 } });
    await say("four");
    const second = await cat.call(routes.listComments, {
      params,
      query: { limit: 2, cursor: first.nextCursor! },
    });
    expect([...first.items, ...second.items].map(({ text }) => text)).toEqual([
      "three",
      "two",
      "one",
    ]);
    expect(second).toMatchObject({ nextCursor: null, items: [{ author: { handle: bob.handle } }] });
    expect(
      await cat.refusal(routes.listComments, { params, query: { cursor: "nonsense" } }),
    ).toMatchObject({
      status: 400,
      fields: { cursor: expect.any(String) },
    });
  });

  test("hold 1 to 500 code points", async () => {
    const params = await ann.addCar();
    const longest = "🏁".repeat(500);
    expect(
      (await bob.call(routes.createComment, { params, body: { text: ` ${longest} ` } })).text,
    ).toBe(longest);
    for (const text of ["", " \n", `${longest}!`, "a\u0000b", 7, undefined]) {
      expect(await bob.refusal(routes.createComment, { params, body: { text } })).toMatchObject({
        status: 400,
        fields: { text: expect.any(String) },
      });
    }
  });

  test("are made once for an id, which nobody else can use", async () => {
    const params = await ann.addCar();
    const body = { id: randomUUID(), text: "Great find" };
    const copies = await Promise.all(
      [1, 2, 3].map(() => bob.call(routes.createComment, { params, body })),
    );
    expect(copies).toMatchObject([body, body, body]);
    expect(await cat.refusal(routes.createComment, { params, body })).toMatchObject({
      status: 409,
    });
    expect(
      await bob.refusal(routes.createComment, { params: await ann.addCar(), body }),
    ).toMatchObject({ status: 409 });

    expect(await ann.call(routes.getCar, { params })).toMatchObject({ commentCount: 1 });
    const { items } = await ann.call(routes.listNotifications);
    expect(items.filter(({ targetId }) => targetId === params.id)).toHaveLength(1);
  });

  test("are deleted by their author or the car's owner, and nobody else", async () => {
    const car = await ann.addCar();
    const catsCar = await cat.addCar();
    for (const deleter of [bob, ann]) {
      const comment = await bob.call(routes.createComment, { params: car, body: { text: "Hm" } });
      const params = { id: car.id, commentId: comment.id };
      expect(await cat.refusal(routes.deleteComment, { params })).toMatchObject({ status: 403 });
      await cat.call(routes.deleteComment, { params: { ...params, id: catsCar.id } });
      expect(await ann.call(routes.getCar, { params })).toMatchObject({ commentCount: 1 });

      await deleter.call(routes.deleteComment, { params });
      await deleter.call(routes.deleteComment, { params });
      expect(await ann.call(routes.getCar, { params })).toMatchObject({ commentCount: 0 });
    }
  });

  test("can be deleted across a block, and no resend brings them back", async () => {
    const dan = await signUp(site);
    const car = await ann.addCar();
    const comment = { params: car, body: { id: randomUUID(), text: "Junk" } };
    await dan.call(routes.createComment, comment);
    await ann.call(routes.blockUser, { params: dan });
    await ann.call(routes.deleteComment, { params: { id: car.id, commentId: comment.body.id } });
    await ann.call(routes.unblockUser, { params: dan });
    expect(await dan.refusal(routes.createComment, comment)).toMatchObject({ status: 404 });
    expect(await bob.call(routes.getCar, { params: car })).toMatchObject({ commentCount: 0 });
  });

  test("keep their place but lose their text once removed", async () => {
    const params = await ann.addCar();
    const { id } = await bob.call(routes.createComment, { params, body: { text: "Rude words" } });
    await site.db.updateTable("comments").set({ removed: true }).where("id", "=", id).execute();

    const { items } = await bob.call(routes.listComments, { params, query: {} });
    expect(items).toMatchObject([{ id, removed: true, text: null }]);
    expect(JSON.stringify(await ann.call(routes.listNotifications))).not.toContain("Rude words");
  });
});
