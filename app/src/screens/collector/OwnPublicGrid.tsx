import { isListed, sortCars, type CarOrdering } from "@shelfpark/contract";
import { useMemo, type ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import { CarGrid, type CarGridProps } from "../../components/cars/CarGrid";
import { useShelf } from "../../services/collection/hooks";
import type { ShelfCar } from "../../services/collection/types";

type OwnPublicGridProps = Omit<CarGridProps<ShelfCar>, "cars"> & { ordering: CarOrdering };

/** Those of one's own cars that others can see. The server would list the private ones too. */
export function OwnPublicGrid({ ordering, ...grid }: OwnPublicGridProps): ReactElement {
  const { cars } = useShelf();
  const catalog = useCatalog();
  const listed = useMemo(
    () => sortCars(cars.filter(isListed), ordering, catalog),
    [cars, ordering, catalog],
  );
  return <CarGrid {...grid} cars={listed} />;
}
