import type { Catalog } from "../../api/catalog";
import type { ShownCar } from "./ribbonsOf";

/** "1:64 · Hot Wheels", or as much as a car has. Where it is cut short, the scale stays. */
export function makerLine(
  car: Pick<ShownCar, "manufacturerId" | "scaleId" | "requestedManufacturer">,
  { manufacturersById, scalesById }: Catalog,
): string {
  const maker = car.requestedManufacturer ?? manufacturersById.get(car.manufacturerId ?? "")?.name;
  return [scalesById.get(car.scaleId ?? "")?.label, maker].filter(Boolean).join(" · ");
}

/** What tells one's own car from others of its name, and where it is kept. */
export function tellingLine(car: ShownCar, catalog: Catalog): string {
  const facts = [makerLine(car, catalog), car.series, car.color, car.itemNumber, car.storagePlace];
  return facts.filter(Boolean).join(" · ");
}
