import { routes, type Manufacturer, type Scale } from "@shelfpark/contract";
import { useQuery } from "@tanstack/react-query";
import { useApi } from "../services/account";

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
