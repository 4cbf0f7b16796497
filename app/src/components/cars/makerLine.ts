import type { Catalog } from "../../api/catalog";
import type { ShownCar } from "./ribbonsOf";

/** "Hot Wheels · 1:64", or as much of it as a car has. */
export function makerLine(
  car: Pick<ShownCar, "manufacturerId" | "scaleId" | "requestedManufacturer">,
  { manufacturersById, scalesById }: Catalog,
): string {
  const maker = car.requestedManufacturer ?? manufacturersById.get(car.manufacturerId ?? "")?.name;
  return [maker, scalesById.get(car.scaleId ?? "")?.label].filter(Boolean).join(" · ");
}
