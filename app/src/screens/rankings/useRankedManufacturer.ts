import { isListed } from "@shelfpark/contract";
import { useMemo } from "react";
import { useShelf } from "../../services/collection/hooks";
import type { ShelfCar } from "../../services/collection/types";
import { useStoredState } from "../../services/storage/useStoredState";

function mostCollected(cars: readonly ShelfCar[]): string | null {
  const counts = new Map<string | null, number>();
  for (const { manufacturerId } of cars.filter(isListed)) {
    counts.set(manufacturerId, (counts.get(manufacturerId) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
}

/** The manufacturer last chosen, or else the one that the collector has the most cars of. */
export function useRankedManufacturer(): [string | null, (id: string) => void] {
  const { cars } = useShelf();
  const [chosen, choose] = useStoredState<string | null>("rankedManufacturer", null);
  return [useMemo(() => chosen ?? mostCollected(cars), [chosen, cars]), choose];
}
