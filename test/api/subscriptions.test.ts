import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import type { Purchase } from "@shelfpark/server/services/billing/billingProvider";
import {
  claimPurchase,
  grantSubscription,
  renewSubscriptions,
} from "@shelfpark/server/services/billing/subscriptions";
import { describe, expect, test } from "vitest";
import { addUnpostedCars, setPostCount } from "../support/collections";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const PAST = new Date("2020-01-01");
const FUTURE = new Date("2100-01-01");

/** What the store says of each proof. */
const store = new Map<string, Omit<Purchase, "id"> | Error>();
const site = await siteForTests({
  billing: {
    async verify(proof) {
      const answer = store.get(proof);
      if (answer instanceof Error) throw answer;
      return answer ? { id: `purchase-${proof}`, ...answer } : null;
    },
  },
});

async function collectorAt(postCount: number) {
  const collector = await signUp(site);
  await setPostCount(site, collector, postCount);
  return collector;
}

async function subscribe(collector: Collector, renewsAt: Date) {
  const proof = randomUUID();
  store.set(proof, { status: "active", renewsAt });
  await collector.call(routes.claimPurchase, { body: { proof } });
  return proof;
}

/** The status after the renewal job, and the answer to a new post. */
async function standing(collector: Collector) {
  await renewSubscriptions(site.ctx);
  const { status } = await collector.send(routes.createCar, { body: await collector.carInput() });
  return [(await collector.call(routes.getMe)).subscriptionStatus, status];
}

describe("the quota", () => {
  test("lets one of 20 parallel saves through at 49 posts, and answers its resend", async () => {
    const ann = await collectorAt(49);
    const bodies = [];
    for (let n = 0; n < 20; n++) bodies.push(await ann.carInput());
    const replies = await Promise.all(bodies.map((body) => ann.send(routes.createCar, { body })));
    const statuses = replies.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([201, ...Array(19).fill(402)]);

    const body = bodies[statuses.indexOf(201)]!;
    expect((await ann.call(routes.createCar, { body })).id).toBe(body.id);
    expect(await ann.call(routes.getMe)).toMatchObject({ postCount: 50, carCount: 1 });
  });

  test("counts no edit, gives no post back, and holds for a car's first photo", async () => {
    const ann = await collectorAt(49);
    const car = await ann.addCar();
    await ann.call(routes.updateCar, { params: car, body: { photoKeys: [await ann.upload()] } });
    await ann.call(routes.deleteCar, { params: car });
    expect(await standing(ann)).toEqual(["none", 402]);

    const [unposted] = await addUnpostedCars(site, ann, 1);
    const { id, ...body } = await ann.carInput();
    const refusal = await ann.refusal(routes.updateCar, { params: { id: unposted }, body });
    expect(refusal).toMatchObject({ status: 402, code: "quota_reached" });
  });
});

describe("a subscription", () => {
  test("goes through its four states, and only the active one lifts the quota", async () => {
    const ann = await collectorAt(50);
    expect(await standing(ann)).toEqual(["none", 402]);
    const proof = await subscribe(ann, PAST);
    expect(await standing(ann)).toEqual(["active", 201]);

    for (const status of ["past_due", "active", "past_due", "canceled"] as const) {
      store.set(proof, { status, renewsAt: PAST });
      expect(await standing(ann)).toEqual([status, status === "active" ? 201 : 402]);
    }
    expect(await ann.call(routes.getMe)).toMatchObject({ carCount: 2, subscriptionRenewsAt: null });
    await subscribe(ann, FUTURE);
    expect(await standing(ann)).toEqual(["active", 201]);
  });

  test("is asked about only once its date has passed, or when it is restored", async () => {
    const ann = await collectorAt(50);
    const proof = await subscribe(ann, FUTURE);
    store.set(proof, { status: "past_due", renewsAt: FUTURE });
    expect(await standing(ann)).toEqual(["active", 201]);
    expect(await ann.call(routes.claimPurchase, { body: { proof } })).toMatchObject({
      subscriptionStatus: "past_due",
      subscriptionRenewsAt: FUTURE.toISOString(),
    });
  });

  test("outlasts a provider that is down, and ends if the provider disowns it", async () => {
    const ann = await collectorAt(50);
    const proof = await subscribe(ann, PAST);
    store.set(proof, new Error("Down"));
    expect(await standing(ann)).toEqual(["active", 201]);
    await expect(claimPurchase(site.ctx, ann.id, proof)).rejects.toMatchObject({ status: 503 });
    store.delete(proof);
    expect(await standing(ann)).toEqual(["canceled", 402]);
  });

  test("serves one account, also when two claim it at once", async () => {
    const rivals = [await signUp(site), await signUp(site)];
    store.set("shared", { status: "active", renewsAt: FUTURE });
    const replies = await Promise.all(
      rivals.map((rival) => rival.send(routes.claimPurchase, { body: { proof: "shared" } })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("can't be had by a made-up proof, by asking, or with no provider", async () => {
    const ann = await collectorAt(50);
    expect(await ann.refusal(routes.claimPurchase, { body: { proof: "made up" } })).toMatchObject({
      status: 400,
    });
    expect(
      await ann.refusal(routes.updateMe, { body: { subscriptionStatus: "active" } }),
    ).toMatchObject({ status: 400 });
    const noProvider = { ...site.ctx, billing: undefined };
    await expect(claimPurchase(noProvider, ann.id, "any")).rejects.toMatchObject({
      code: "billing_unavailable",
    });
    expect(await standing(ann)).toEqual(["none", 402]);
  });
});

describe("the operator's grant", () => {
  test("holds until its date, whatever becomes of a purchase", async () => {
    const ann = await collectorAt(50);
    await grantSubscription(site.db, ` ${ann.email.toUpperCase()} `, FUTURE);
    store.delete(await subscribe(ann, PAST));
    expect(await standing(ann)).toEqual(["active", 201]);
    await site.db
      .updateTable("purchases")
      .set({ renewsAt: PAST })
      .where("userId", "=", ann.id)
      .execute();
    expect(await standing(ann)).toEqual(["canceled", 402]);
  });

  test("is taken back by a date in the past, and needs an account", async () => {
    const ann = await signUp(site);
    await grantSubscription(site.db, ann.email, FUTURE);
    await grantSubscription(site.db, ann.email, PAST);
    expect((await ann.call(routes.getMe)).subscriptionStatus).toBe("canceled");
    await expect(grantSubscription(site.db, "nobody@example.test", FUTURE)).rejects.toThrow(
      "No account",
    );
  });
});
