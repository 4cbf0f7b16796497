import { useMemo } from "react";
import { useMe } from "../../api/me";
import type { ShelfCar } from "../collection/types";
import { countedCars, totalsOf, type Totals } from "./totals";

/** The totals of the device's cars in the user's default currency, and the cars that are in them. */
export function useTotals(cars: readonly ShelfCar[]): { counted: ShelfCar[]; totals: Totals } {
  const { defaultCurrency } = useMe();
  return useMemo(() => {
    const counted = countedCars(cars);
    return { counted, totals: totalsOf(counted, defaultCurrency) };
  }, [cars, defaultCurrency]);
}
