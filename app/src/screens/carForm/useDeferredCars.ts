import type { OwnCar } from "@shelfpark/contract";
import { useDeferredValue } from "react";
import { useShelf } from "../../services/collection/hooks";

const NO_CARS: OwnCar[] = [];

/** The collection, a moment late, so that the form shows before every car is read. */
export function useDeferredCars(): OwnCar[] {
  return useDeferredValue(useShelf().cars, NO_CARS);
}
