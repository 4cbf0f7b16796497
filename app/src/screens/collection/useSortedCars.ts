import { sortCars, type CarOrdering } from "@shelfpark/contract";
import { useCallback, useMemo } from "react";
import { useCatalog } from "../../api/catalog";
import { NEWEST_FIRST } from "../../components/cars/SortBar";
import type { ShelfCar } from "../../services/collection/types";
import { useStoredState } from "../../services/storage/useStoredState";

/** Cars in the order that the user last chose, which holds for every grid of their own cars. */
export function useSortedCars(cars: readonly ShelfCar[]): {
  sorted: ShelfCar[];
  /** Gives any other cars the same order. */
  sort(cars: readonly ShelfCar[]): ShelfCar[];
  ordering: CarOrdering;
  setOrdering(ordering: CarOrdering): void;
} {
  const catalog = useCatalog();
  const [ordering, setOrdering] = useStoredState("ordering", NEWEST_FIRST);
  const sort = useCallback(
    (some: readonly ShelfCar[]) => sortCars(some, ordering, catalog),
    [ordering, catalog],
  );
  const sorted = useMemo(() => sort(cars), [sort, cars]);
  return { sorted, sort, ordering, setOrdering };
}
