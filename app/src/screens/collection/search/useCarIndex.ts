import { useEffect, useState } from "react";
import type { ShelfCar } from "../../../services/collection/types";
import { CarIndex } from "./CarIndex";

// The grid is drawn first, and the cars are then read in slices too short to hold up a scroll.
const HEAD_START_MS = 300;
const SLICE = 200;

/** An index that reads the cars ahead of the first search. */
export function useCarIndex(cars: readonly ShelfCar[]): CarIndex<ShelfCar> {
  const [index] = useState(() => new CarIndex<ShelfCar>());

  useEffect(() => {
    let timer = setTimeout(learnMore, HEAD_START_MS);
    function learnMore(): void {
      if (!index.learn(cars, SLICE)) timer = setTimeout(learnMore, 0);
    }
    return () => clearTimeout(timer);
  }, [index, cars]);

  return index;
}
