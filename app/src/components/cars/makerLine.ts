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
