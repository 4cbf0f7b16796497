import { routes, type CarFields, type Manufacturer, type Scale } from "@shelfpark/contract";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApi } from "../services/account";
import { persisted } from "../services/storage/persistedQueries";

export const catalogKey = ["catalog"] as const;

interface Lists {
  manufacturers: Manufacturer[];
  scales: Scale[];
}

export interface Catalog extends Lists {
  manufacturersById: ReadonlyMap<string, Manufacturer>;
  scalesById: ReadonlyMap<string, Scale>;
}

const NOT_LOADED: Lists = { manufacturers: [], scales: [] };

// Every card asks for the catalog, and they all share one index.
const indexed = new WeakMap<Lists, Catalog>();

function withIndex(lists: Lists): Catalog {
  const catalog = indexed.get(lists) ?? {
    ...lists,
    manufacturersById: new Map(lists.manufacturers.map((item) => [item.id, item])),
    scalesById: new Map(lists.scales.map((item) => [item.id, item])),
  };
  indexed.set(lists, catalog);
  return catalog;
}

export function useCatalog(): Catalog {
  const api = useApi();
  const { data = NOT_LOADED } = useQuery({
    ...persisted,
    queryKey: catalogKey,
    staleTime: 10 * 60_000,
    async queryFn() {
      const [manufacturers, scales] = await Promise.all([
        api.call(routes.listManufacturers, {}),
        api.call(routes.listScales, {}),
      ]);
      return { manufacturers: manufacturers.items, scales: scales.items };
    },
  });
  return withIndex(data);
}

type CatalogIds = Pick<CarFields, "manufacturerId" | "scaleId">;

function firstUnknownId(catalog: Catalog, cars: readonly CatalogIds[]): string | undefined {
  for (const { manufacturerId, scaleId } of cars) {
    if (manufacturerId && !catalog.manufacturersById.has(manufacturerId)) return manufacturerId;
    if (scaleId && !catalog.scalesById.has(scaleId)) return scaleId;
  }
  return undefined;
}

/** The catalog, fetched again if one of the cars names a manufacturer or scale that it lacks. */
export function useCatalogCovering(cars: readonly CatalogIds[]): Catalog {
  const queryClient = useQueryClient();
  const catalog = useCatalog();
  const unknownId = firstUnknownId(catalog, cars);
  useEffect(() => {
    if (!unknownId) return;
    void queryClient.invalidateQueries({ queryKey: catalogKey }, { cancelRefetch: false });
  }, [queryClient, unknownId]);
  return catalog;
}
