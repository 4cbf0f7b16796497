import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { describe, expect, test } from "vitest";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const ann = await signUp(site, { defaultCurrency: "EUR" });
const bob = await signUp(site);

describe("a new car", () => {
  test("gets the defaults, tidy text and exact money", async () => {
    const car = await ann.addCar({ make: " Citroe\u0308n ", currentValue: "1.234,5", series: " " });
    expect(car).toMatchObject({
      make: "Citroën",
      currentValue: "1234.50",
      series: null,
      currency: "EUR",
      condition: "mint",
      packaging: "carded",
      owned: true,
      quantity: 1,
      owner: { handle: ann.handle },
    });
  });

  test("is made once however often it is sent, and stays deleted", async () => {
    const cat = await signUp(site);
    const body = await cat.carInput();
    const copies = await Promise.all([1, 2, 3].map(() => cat.call(routes.createCar, { body })));
    expect(copies.map(({ id }) => id)).toEqual([body.id, body.id, body.id]);

    await cat.call(routes.deleteCar, { params: body });
    await cat.call(routes.deleteCar, { params: body });
    expect(await cat.refusal(routes.createCar, { body })).toMatchObject({ status: 404 });
    expect(await cat.call(routes.getMe)).toMatchObject({ postCount: 1, carCount: 0 });
  });

  test("counts length in code points", async () => {
    expect((await ann.addCar({ model: "🚗".repeat(60) })).model).toBe("🚗".repeat(60));
  });

  test.each([
    [{ photoKeys: [] }, "photoKeys"],
    [{ photoKeys: null }, "photoKeys"],
    [{ year: 1800 }, "year"],
    [{ year: new Date().getUTCFullYear() + 2 }, "year"],
    [{ make: "  " }, "make"],
    [{ model: "x".repeat(61) }, "model"],
    [{ notes: "a\0b" }, "notes"],
    [{ color: "\ud83d" }, "color"],
    [{ currentValue: "1.234" }, "currentValue"],
    [{ purchasePrice: "1000000.01" }, "purchasePrice"],
    [{ forSale: true }, "askingPrice"],
    [{ forSale: true, askingPrice: "5", owned: false }, "forSale"],
    [{ manufacturerId: randomUUID() }, "manufacturerId"],
    [{ scaleId: randomUUID() }, "scaleId"],
    [{ albumIds: [randomUUID()] }, "albumIds"],
    [{ likeCount: 9 }, "likeCount"],
  ])("with %j is refused, naming %s", async (fields, field) => {
    const refusal = await ann.refusal(routes.createCar, { body: await ann.carInput(fields) });
    expect(refusal.status).toBe(400);
    expect(Object.keys(refusal.fields)).toEqual([field]);
  });

  test("reports all of its problems at once", async () => {
    const body = await ann.carInput({ photoKeys: [], year: 1800, currentValue: "lots" });
    const { fields } = await ann.refusal(routes.createCar, { body });
    expect(Object.keys(fields).sort()).toEqual(["currentValue", "photoKeys", "year"]);
  });
});

describe("an edit", () => {
  test("changes only the fields sent, and uses no post", async () => {
    const car = await ann.addCar({ color: "Blue", year: 1999 });
    const { postCount } = await ann.call(routes.getMe);
    const edited = await ann.call(routes.updateCar, { params: car, body: { year: null } });
    expect(edited).toMatchObject({ color: "Blue", year: null, createdAt: car.createdAt });
    expect(await ann.call(routes.getMe)).toMatchObject({ postCount });
  });

  test("is checked against the merged car", async () => {
    const car = await ann.addCar({ forSale: true, askingPrice: "40" });
    for (const [body, field] of [
      [{ askingPrice: null }, "askingPrice"],
      [{ owned: false }, "forSale"],
      [{ photoKeys: [] }, "photoKeys"],
    ]) {
      expect((await ann.refusal(routes.updateCar, { params: car, body })).fields).toHaveProperty(
        field,
      );
    }
  });

  test("that makes a car private ends its listing and hides it", async () => {
    const car = await ann.addCar({ forSale: true, askingPrice: "40" });
    expect(
      await ann.call(routes.updateCar, { params: car, body: { private: true } }),
    ).toMatchObject({ forSale: false });
    expect(await bob.refusal(routes.getCar, { params: car })).toMatchObject({ status: 404 });
  });
});

test("a planned car is a post in Wishlist that nobody else sees, until it is owned", async () => {
  const cat = await signUp(site);
  const car = await cat.addCar({ owned: false });
  expect((await cat.call(routes.listAlbums)).items[0]).toMatchObject({
    kind: "wishlist",
    carIds: [car.id],
  });
  expect(await cat.call(routes.getMe)).toMatchObject({ postCount: 1, carCount: 0 });
  expect(await bob.refusal(routes.getCar, { params: car })).toMatchObject({ status: 404 });

  expect(
    (await cat.call(routes.updateCar, { params: car, body: { owned: true } })).albumIds,
  ).toEqual([]);
  expect(await cat.call(routes.getMe)).toMatchObject({ postCount: 1, carCount: 1 });
});

test("an unposted car needs only a name, and uses a post with its first photo", async () => {
  const cat = await signUp(site);
  const car = await cat.call(routes.createUnpostedCar, {
    body: { id: randomUUID(), model: "Bone Shaker" },
  });
  expect(await cat.call(routes.getMe)).toMatchObject({ postCount: 0, carCount: 0 });

  const { id, ...whole } = await cat.carInput();
  const { fields } = await cat.refusal(routes.updateCar, {
    params: car,
    body: { photoKeys: whole.photoKeys },
  });
  expect(Object.keys(fields)).toEqual(["manufacturerId", "scaleId", "make"]);
  await cat.call(routes.updateCar, { params: car, body: whole });
  expect(await cat.call(routes.getMe)).toMatchObject({ postCount: 1, carCount: 1 });
});

test("a sale lowers the quantity once, and the last one takes the car out of view", async () => {
  const car = await ann.addCar({ quantity: 2, forSale: true, askingPrice: "9" });
  const sell = (id) =>
    ann.call(routes.recordSale, {
      params: car,
      body: { id, price: "8", currency: "EUR", soldOn: "2026-05-01" },
    });
  const [first, last] = [randomUUID(), randomUUID()];
  await sell(first);
  expect(await sell(first)).toMatchObject({
    quantity: 1,
    forSale: true,
    sales: [{ price: "8.00" }],
  });
  expect(await sell(last)).toMatchObject({ quantity: 0, forSale: false });
  expect(await bob.refusal(routes.getCar, { params: car })).toMatchObject({ status: 404 });

  await ann.call(routes.undoSale, { params: { id: car.id, saleId: last } });
  expect(await bob.call(routes.getCar, { params: car })).not.toHaveProperty("sales");
});
