import {
  fromCents,
  isCounted,
  toCents,
  worthInCents,
  type Money,
  type OwnCar,
  type Stats,
} from "@shelfpark/contract";
import type { ShelfCar } from "../collection/types";

export interface CurrencySum {
  currency: string;
  amount: Money;
  count: number;
}

/** Nothing is converted, so money adds up only within a currency. In order of their codes. */
export function sumByCurrency<Item extends { currency: string }>(
  items: readonly Item[],
  centsOf: (item: Item) => bigint | null,
): CurrencySum[] {
  const sums = new Map<string, { cents: bigint; count: number }>();
  for (const item of items) {
    const cents = centsOf(item);
    if (cents === null) continue;
    const sum = sums.get(item.currency) ?? { cents: 0n, count: 0 };
    sums.set(item.currency, { cents: sum.cents + cents, count: sum.count + 1 });
  }
  return [...sums]
    .map(([currency, { cents, count }]) => ({ currency, amount: fromCents(cents), count }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

/** The server has turned this car's posting down, so it is only a draft. */
function isTurnedDown({ pending }: ShelfCar): boolean {
  return pending?.state === "needsSubscription" || (pending?.state === "refused" && pending.isNew);
}

/** The cars in the totals. One that is still on its way to the server counts already. */
export function countedCars(cars: readonly ShelfCar[]): ShelfCar[] {
  return cars.filter((car) => isCounted(car) && !isTurnedDown(car));
}

export type Totals = Omit<Stats, "history">;

export function totalsOf(counted: readonly OwnCar[], currency: string): Totals {
  const sums = sumByCurrency(counted, worthInCents);
  return {
    currency,
    totalValue: sums.find((sum) => sum.currency === currency)?.amount ?? "0.00",
    carCount: counted.length,
    notConverted: sums
      .filter((sum) => sum.currency !== currency)
      .map((sum) => ({ currency: sum.currency, totalValue: sum.amount, carCount: sum.count })),
  };
}

export interface PaidAndWorth {
  paid: Money;
  worth: Money;
  gain: Money;
  carCount: number;
}

/** Over the cars whose purchase price is known, so that both sides are about the same cars. */
export function paidAgainstWorth(counted: readonly OwnCar[], currency: string): PaidAndWorth {
  let paid = 0n;
  let worth = 0n;
  let carCount = 0;
  for (const car of counted) {
    if (car.currency !== currency || car.purchasePrice === null) continue;
    paid += toCents(car.purchasePrice) * BigInt(car.quantity);
    worth += worthInCents(car);
    carCount += 1;
  }
  return {
    paid: fromCents(paid),
    worth: fromCents(worth),
    gain: fromCents(worth - paid),
    carCount,
  };
}
