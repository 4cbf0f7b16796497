import type { OwnCar } from "@shelfpark/contract";
import { useDeferredValue, useMemo } from "react";
import { useShelf } from "../../services/collection/hooks";
import { findDuplicates, indexForDuplicates, type Described } from "./duplicates";

const NO_CARS: OwnCar[] = [];

/** The collector's own cars that are likely the same release as this one. */
export function useDuplicates(car: Described): OwnCar[] {
  // Deferred, so that the screen shows before a large collection is indexed.
  const cars = useDeferredValue(useShelf().cars, NO_CARS);
  const index = useMemo(() => indexForDuplicates(cars), [cars]);
  return findDuplicates(index, car);
}
