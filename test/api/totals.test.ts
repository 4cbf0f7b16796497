import { randomUUID } from "node:crypto";
import { isToPhotograph, routes, worthInCents } from "@shelfpark/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { mostValuable } from "../../app/src/services/stats/breakdowns";
import { salesOf, salesTotals } from "../../app/src/services/stats/sales";
import {
  countedCars,
  paidAgainstWorth,
  sumByCurrency,
  totalsOf,
} from "../../app/src/services/stats/totals";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const admin = await signUp(site);
await site.db.updateTable("users").set({ role: "admin" }).where("id", "=", admin.id).execute();

const CURRENCIES = ["EUR", "JPY", "USD"];
const currency = fc.constantFrom("USD", "USD", ...CURRENCIES);
const cents = fc.oneof(fc.constantFrom(0, 10, 20, 100_000_000), fc.nat(100_000_000));
const sometimes = fc.constantFrom(false, false, false, true);

const plan = fc.record({
  currency,
  paid: fc.option(cents, { freq: 3 }),
  value: fc.option(cents, { freq: 3 }),
  pieces: fc.constantFrom(1, 2, 3, 9999),
  sales: fc.array(fc.record({ price: cents, currency, undone: sometimes }), { maxLength: 2 }),
  private: sometimes,
  fate: fc.oneof(fc.constant("kept"), fc.constantFrom("planned", "unposted", "removed", "deleted")),
});
type Plan = typeof plan extends fc.Arbitrary<infer Value> ? Value : never;

const money = (amount: number) => (amount / 100).toFixed(2);
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const salesTried = (car: Plan) => (car.fate === "planned" ? [] : car.sales.slice(0, car.pieces));
const salesKept = (car: Plan) => salesTried(car).filter((sale) => !sale.undone);
const piecesLeft = (car: Plan) => car.pieces - salesKept(car).length;
const pieceWorth = (car: Plan) => car.value ?? car.paid ?? 0;
const worth = (car: Plan) => pieceWorth(car) * piecesLeft(car);

function byCurrency<Item extends { currency: string }>(
  items: Item[],
  centsOf: (item: Item) => number,
) {
  return CURRENCIES.flatMap((code) => {
    const amounts = items.filter((item) => item.currency === code).map(centsOf);
    return amounts.length > 0
      ? { currency: code, amount: money(sum(amounts)), count: amounts.length }
      : [];
  });
}

async function carryOut(owner: Collector, car: Plan) {
  const fields = {
    currency: car.currency,
    purchasePrice: car.paid === null ? null : money(car.paid),
    currentValue: car.value === null ? null : money(car.value),
    quantity: car.pieces,
    owned: car.fate !== "planned",
  };
  const { id } = await (car.fate === "unposted"
    ? owner.call(routes.createUnpostedCar, {
        body: { id: randomUUID(), model: "Beetle", ...fields },
      })
    : owner.addCar(fields));
  const report =
    car.fate === "removed" &&
    (await admin.call(routes.createReport, {
      body: { targetType: "car", targetId: id, reason: "Spam" },
    }));

  await owner.call(routes.updateCar, { params: { id }, body: { private: car.private } });
  for (const { price, currency, undone } of salesTried(car)) {
    const body = { id: randomUUID(), price: money(price), currency, soldOn: "2026-01-01" };
    await owner.call(routes.recordSale, { params: { id }, body });
    if (undone) await owner.call(routes.undoSale, { params: { id, saleId: body.id } });
  }
  if (report) await admin.call(routes.removeReported, { params: { id: report.id } });
  if (car.fate === "deleted") await owner.call(routes.deleteCar, { params: { id } });
}

test("the server and the device agree with a plain calculation over cars of every state", async () => {
  const property = fc.asyncProperty(
    fc.array(plan, { maxLength: 30, size: "max" }),
    async (plans) => {
      const owner = await signUp(site);
      await Promise.all(plans.map((car) => carryOut(owner, car)));
      const { history, ...server } = await owner.call(routes.getStats);
      const { cars } = await owner.call(routes.sync);
      const counted = countedCars(cars);

      const inHand = (fate: string) =>
        plans.filter((car) => car.fate === fate && piecesLeft(car) > 0);
      const inDollars = inHand("kept").filter((car) => car.currency === "USD");
      const today = {
        totalValue: money(sum(inDollars.map(worth))),
        carCount: inHand("kept").length,
      };
      const notConverted = byCurrency(inHand("kept"), worth)
        .filter(({ currency }) => currency !== "USD")
        .map(({ currency, amount, count }) => ({ currency, totalValue: amount, carCount: count }));
      expect(server).toEqual({ ...today, currency: "USD", notConverted });
      expect(history.at(-1) ?? { totalValue: "0.00", carCount: 0 }).toMatchObject(today);
      expect(totalsOf(counted, "USD")).toEqual(server);
      expect(sumByCurrency(cars.filter(isToPhotograph), worthInCents)).toEqual(
        byCurrency(inHand("unposted"), worth),
      );

      const bought = inDollars.filter((car) => car.paid !== null);
      const paid = sum(bought.map((car) => car.paid! * piecesLeft(car)));
      expect(paidAgainstWorth(counted, "USD")).toEqual({
        paid: money(paid),
        worth: money(sum(bought.map(worth))),
        gain: money(sum(bought.map(worth)) - paid),
        carCount: bought.length,
      });

      const comparable = plans
        .filter((car) => car.fate !== "deleted" && car.paid !== null)
        .flatMap((car) => salesKept(car).map((sale) => ({ ...sale, car })))
        .filter((sale) => sale.currency === sale.car.currency);
      expect(salesTotals(salesOf(cars)).gains).toEqual(
        byCurrency(comparable, (sale) => sale.price - sale.car.paid!),
      );

      const topTen = inDollars
        .map(pieceWorth)
        .filter(Boolean)
        .sort((a, b) => b - a)
        .slice(0, 10);
      expect(
        mostValuable(counted, "USD").map((car) => car.currentValue ?? car.purchasePrice),
      ).toEqual(topTen.map(money));
    },
  );
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

test("a queued car counts on the device, unless the server has turned it down", async () => {
  await admin.addCar();
  const [car] = (await admin.call(routes.sync)).cars;
  const counts = (state: "waiting" | "failed" | "needsSubscription" | "refused", isNew = true) =>
    countedCars([{ ...car!, pending: { state, isNew, progress: 0 } }]).length === 1;
  expect([counts("waiting"), counts("failed"), counts("refused", false)]).toEqual([
    true,
    true,
    true,
  ]);
  expect([counts("needsSubscription"), counts("refused")]).toEqual([false, false]);
});
