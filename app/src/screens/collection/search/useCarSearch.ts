import { useEffect, useMemo, useState } from "react";
import type { ShelfCar } from "../../../services/collection/types";
import { CarIndex, type Hits } from "./CarIndex";

// The grid is drawn first, and the cars are then read in slices too short to hold up a scroll.
const HEAD_START_MS = 300;
const SLICE = 200;

/** The cars that match what was typed, or undefined while nothing is. */
export function useCarSearch(cars: readonly ShelfCar[], query: string): Hits<ShelfCar> | undefined {
  const [index] = useState(() => new CarIndex<ShelfCar>());

  useEffect(() => {
    let timer = setTimeout(learnMore, HEAD_START_MS);
    function learnMore(): void {
      if (!index.learn(cars, SLICE)) timer = setTimeout(learnMore, 0);
    }
    return () => clearTimeout(timer);
  }, [index, cars]);

  return useMemo(() => index.search(cars, query), [index, cars, query]);
}
