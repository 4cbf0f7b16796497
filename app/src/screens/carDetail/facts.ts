import {
  carState,
  CHASE_LABELS,
  CONDITION_LABELS,
  PACKAGING_LABELS,
  type AlbumInfo,
  type Money,
  type OwnCar,
} from "@shelfpark/contract";
import type { Catalog } from "../../api/catalog";
import type { ShownCar } from "../../components/cars/ribbonsOf";
import type { IconName } from "../../components/Icon";
import { formatCount, formatDate, formatMoney } from "../../utils/format";
import { albumNames } from "../carForm/albumNames";

export interface Fact {
  label: string;
  value: string;
}

function given(facts: Record<string, string | number | false | null | undefined>): Fact[] {
  return Object.entries(facts).flatMap(([label, value]) =>
    value ? { label, value: String(value) } : [],
  );
}

function money(amount: Money | null, { currency }: ShownCar): string | null {
  return amount && formatMoney(amount, currency);
}

/** The figure at the top: what the last piece sold for, what the seller asks, or its worth. */
export function leadingPrice(car: ShownCar): Fact | undefined {
  const sale = carState(car) === "sold" ? car.sales?.at(-1) : undefined;
  if (sale) return { label: "Sale price", value: formatMoney(sale.price, sale.currency) };
  const each = car.quantity > 1 ? ", each" : "";
  return given({
    [`Asking price${each}`]: car.forSale && money(car.askingPrice, car),
    [`Current value${each}`]: money(car.currentValue, car),
  })[0];
}

export function keyFacts(car: ShownCar, catalog: Catalog): (Fact & { icon: IconName })[] {
  const manufacturer = catalog.manufacturersById.get(car.manufacturerId ?? "");
  const scale = catalog.scalesById.get(car.scaleId ?? "");
  return [
    { icon: "business-outline", label: "Manufacturer", value: manufacturer?.name ?? "Not set" },
    { icon: "resize-outline", label: "Scale", value: scale?.label ?? "Not set" },
    { icon: "sparkles-outline", label: "Condition", value: CONDITION_LABELS[car.condition] },
    { icon: "cube-outline", label: "Packaging", value: PACKAGING_LABELS[car.packaging] },
  ];
}

export function publicFacts(car: ShownCar): Fact[] {
  return given({
    Make: car.make,
    Model: car.model,
    Year: car.year,
    Color: car.color,
    Series: car.series,
    "Casting name": car.castingName,
    "Item number": car.itemNumber,
    "Release year": car.releaseYear,
    "Chase kind": car.chaseKind && CHASE_LABELS[car.chaseKind],
    Variation: car.variation,
    Quantity: car.quantity > 1 && formatCount(car.quantity),
    "Current value": (car.forSale || carState(car) === "sold") && money(car.currentValue, car),
    Added: formatDate(car.createdAt),
  });
}

export function ownerFacts(car: OwnCar, albums: readonly AlbumInfo[]): Fact[] {
  return given({
    "Purchase price": money(car.purchasePrice, car),
    "Purchase date": car.purchaseDate && formatDate(car.purchaseDate),
    "Storage place": car.storagePlace,
    Albums: albumNames(albums, car.albumIds),
    "Requested manufacturer": car.requestedManufacturer,
  });
}
