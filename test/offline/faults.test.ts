import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { siteForTests } from "../support/siteForTests";
import { failWhenFull } from "./support/memoryDevice";
import { newPhone, type App, type Phone } from "./support/phone";

const site = await siteForTests();

const FAULTS = ["cut", "dropReply", "dropReplyThenCut", "kill", "fullDisk"] as const;
type Fault = (typeof FAULTS)[number];

/** Flushes with a fault from the given request or write on. Gives whether the flush got that far. */
async function flushWithFault({ network, disk }: Phone, app: App, fault: Fault, step: number) {
  let stepsLeft = step;
  let hasDropped = false;
  network.fate = () => {
    if (stepsLeft-- > 0 || fault === "fullDisk") return "pass";
    if (fault === "cut" || fault === "kill") return "cut";
    if (hasDropped) return fault === "dropReply" ? "pass" : "cut";
    hasDropped = true;
    return "dropReply";
  };
  disk.before = (action) => {
    if (stepsLeft-- > 0) return;
    if (fault === "kill") throw new Error("Killed");
    if (fault === "fullDisk") failWhenFull(action);
  };
  await app.flush().catch(() => undefined);
  network.fate = () => "pass";
  disk.before = () => undefined;
  // What a full disk had no room for is stored by the next sync.
  if (fault === "fullDisk") await app.cache.pull();
  return stepsLeft < 0;
}

test.each(FAULTS)("a car arrives once, whole, for one post, with %s at any step", async (fault) => {
  const phone = await newPhone(site);
  const saved: string[] = [];
  for (let wasHit = true; wasHit;) {
    const app = await phone.restart();
    saved.push(await app.save({}, [11, 12]));
    wasHit = await flushWithFault(phone, app, fault, saved.length - 1);

    const restarted = await phone.restart();
    expect(restarted.cars().map(({ id }) => id)).toEqual(saved.toReversed());
    await restarted.flush();
  }

  expect(saved.length).toBeGreaterThan(9);
  expect(await phone.onServer()).toMatchObject(saved.map((id) => ({ id, widths: [11, 12] })));
  expect(await phone.postCount()).toBe(saved.length);
});

/** What the collector believes they have. */
type Belief = Map<
  string,
  {
    notes: string | null;
    quantity: number;
    albumIds: string[];
    widths: number[];
    saleIds: string[];
  }
>;
type Believed = NonNullable<ReturnType<Belief["get"]>>;

const CHANGES = {
  async note(app: App, id: string, car: Believed, n: number) {
    car.notes = `Note ${n}`;
    await app.editCars([id], { notes: car.notes });
  },
  async restock(app: App, id: string, car: Believed, n: number) {
    car.quantity = n;
    await app.editCars([id], { quantity: n });
  },
  async swapPhoto(app: App, id: string, car: Believed, n: number) {
    const key = await app.takePhoto(n);
    car.widths = [...car.widths.slice(1), n];
    await app.editCars([id], ({ photoKeys }) => ({ photoKeys: [...photoKeys.slice(1), key] }));
  },
  async file(app: App, id: string, car: Believed, n: number) {
    car.albumIds = [...car.albumIds, await app.createAlbum(`Album ${n}`)];
    await app.editCars([id], { albumIds: car.albumIds });
  },
  async sell(app: App, id: string, car: Believed) {
    const sale = { id: randomUUID(), price: "5.00", currency: "USD", soldOn: "2026-01-02" };
    car.saleIds.push(sale.id);
    car.quantity -= 1;
    await app.recordSale(id, sale);
  },
  async undoSale(app: App, id: string, car: Believed) {
    if (car.saleIds.length === 0) return;
    car.quantity += 1;
    await app.undoSale(id, car.saleIds.pop()!);
  },
};
const ACTIONS = [
  "add",
  "add",
  "addUnposted",
  "remove",
  ...(Object.keys(CHANGES) as (keyof typeof CHANGES)[]),
] as const;

async function act(app: App, belief: Belief, action: (typeof ACTIONS)[number], n: number) {
  const id = [...belief.keys()][n % belief.size];
  if (!id || action === "add" || action === "addUnposted") {
    const widths = action === "addUnposted" ? [] : [n, n + 1].slice(n % 2);
    const car = { notes: null, quantity: 20, albumIds: [], widths, saleIds: [] };
    belief.set(await app.save({ quantity: 20 }, widths), car);
  } else if (action === "remove") {
    belief.delete(id);
    await (app.car(id)!.pending?.isNew ? app.discard(id) : app.deleteCars([id]));
  } else {
    await CHANGES[action](app, id, belief.get(id)!, n);
  }
}

function expectToMatch(cars: { id: string }[], belief: Belief) {
  expect(cars.map(({ id }) => id).sort()).toEqual([...belief.keys()].sort());
  for (const car of cars) {
    const { widths, saleIds, ...fields } = belief.get(car.id)!;
    const photoKeys = widths.map(() => expect.any(String));
    expect(car).toMatchObject({ ...fields, photoKeys, sales: saleIds.map((id) => ({ id })) });
    if ("widths" in car) expect(car.widths).toEqual(widths);
  }
}

const turn = fc.record({
  action: fc.constantFrom(...ACTIONS),
  n: fc.integer({ min: 20, max: 99 }),
  fault: fc.constantFrom(...FAULTS),
  step: fc.noBias(fc.nat(7)),
  restarts: fc.boolean(),
});

test("whatever goes wrong, the phone shows what was done, and the server ends up with it", async () => {
  const property = fc.asyncProperty(
    fc.array(turn, { minLength: 6, maxLength: 12 }),
    async (turns) => {
      const phone = await newPhone(site);
      const belief: Belief = new Map();
      let { app } = phone;
      for (const { action, n, fault, step, restarts } of turns) {
        await act(app, belief, action, n);
        await flushWithFault(phone, app, fault, step);
        if (restarts || fault === "kill") app = await phone.restart();
        expectToMatch(app.cars(), belief);
      }

      await app.flush();
      expectToMatch(await phone.onServer(), belief);
      expectToMatch(app.cars(), belief);
      expect(app.queue.lines().size).toBe(0);

      // A car that was deleted used a post only if it had arrived by then.
      const posted = [...belief.values()].filter(({ widths }) => widths.length > 0).length;
      const deleted = await site.db
        .selectFrom("deletedCars")
        .select("id")
        .where("ownerId", "=", phone.owner.id)
        .execute();
      const postCount = await phone.postCount();
      expect(postCount).toBeGreaterThanOrEqual(posted);
      expect(postCount).toBeLessThanOrEqual(posted + deleted.length);
    },
  );
  await fc.assert(property, { numRuns: 10 });
});
