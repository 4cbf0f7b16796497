import type { OwnCar } from "@shelfpark/contract";
import { useMemo } from "react";
import { findDuplicates, indexForDuplicates, type Described } from "./duplicates";

/** Those of the cars that are likely the same release as this one. */
export function useDuplicates(car: Described, cars: readonly OwnCar[]): OwnCar[] {
  const index = useMemo(() => indexForDuplicates(cars), [cars]);
  return findDuplicates(index, car);
}
