import { routes, type Car, type Page } from "@shelfpark/contract";
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";
import { useAppNavigation } from "../navigation/types";
import { useApi } from "../services/account";

export function carKey(id: string): readonly ["car", string] {
  return ["car", id];
}

export function useCar(id: string, { enabled = true } = {}): UseQueryResult<Car> {
  const api = useApi();
  return useQuery({
    queryKey: carKey(id),
    queryFn: ({ signal }) => api.call(routes.getCar, { params: { id }, signal }),
    // What a list handed over may be old, or gone by now.
    staleTime: 0,
    enabled,
  });
}

/** Opens Car Detail. A `Car` from a list shows at once; one's own cars come from the device. */
export function useOpenCar(): (car: Car | { id: string }) => void {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  return useCallback(
    (car) => {
      if ("owner" in car) queryClient.setQueryData(carKey(car.id), car);
      navigation.push("CarDetail", { id: car.id });
    },
    [queryClient, navigation],
  );
}

/** Changes a car wherever it is cached: by itself, and in each paged list keyed `["cars", …]`. */
export function updateCachedCar(
  queryClient: QueryClient,
  id: string,
  change: (car: Car) => Car,
): void {
  const holdsCar = (page: Page<Car>): boolean => page.items.some((car) => car.id === id);
  const changePage = (page: Page<Car>): Page<Car> =>
    holdsCar(page)
      ? { ...page, items: page.items.map((car) => (car.id === id ? change(car) : car)) }
      : page;

  queryClient.setQueryData<Car>(carKey(id), (car) => car && change(car));
  queryClient.setQueriesData<InfiniteData<Page<Car>>>({ queryKey: ["cars"] }, (list) =>
    list?.pages.some(holdsCar) ? { ...list, pages: list.pages.map(changePage) } : undefined,
  );
}
