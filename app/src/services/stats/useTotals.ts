import { useMe } from "../../api/me";
import type { ShelfCar } from "../collection/types";
import { countedCars, totalsOf, type Totals } from "./totals";

interface CountedTotals {
  counted: ShelfCar[];
  totals: Totals;
}

// Stats opens on the sums that Collection's tiles have made already.
const known = new WeakMap<readonly ShelfCar[], CountedTotals>();

function addUp(cars: readonly ShelfCar[], currency: string): CountedTotals {
  const earlier = known.get(cars);
  if (earlier?.totals.currency === currency) return earlier;
  const counted = countedCars(cars);
  const sums = { counted, totals: totalsOf(counted, currency) };
  known.set(cars, sums);
  return sums;
}

/** The totals of the device's cars in the user's default currency, and the cars that are in them. */
export function useTotals(cars: readonly ShelfCar[]): CountedTotals {
  return addUp(cars, useMe().defaultCurrency);
}
