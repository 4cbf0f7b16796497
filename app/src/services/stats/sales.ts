import { toCents, type OwnCar, type Sale } from "@shelfpark/contract";
import { sumByCurrency, type CurrencySum } from "./totals";

export interface CarSale extends Sale {
  car: OwnCar;
}

/** Every piece that was sold, the latest first. */
export function salesOf(cars: readonly OwnCar[]): CarSale[] {
  return cars
    .filter((car) => car.sales.length > 0)
    .flatMap((car) => car.sales.map((sale) => ({ ...sale, car })).reverse())
    .sort((a, b) => (a.soldOn > b.soldOn ? -1 : Number(a.soldOn < b.soldOn)));
}

/** Null unless the purchase price is known, and in the sale's currency. */
export function gainInCents({ price, currency, car }: CarSale): bigint | null {
  if (car.purchasePrice === null || car.currency !== currency) return null;
  return toCents(price) - toCents(car.purchasePrice);
}

export function salesTotals(sales: readonly CarSale[]): Record<"takings" | "gains", CurrencySum[]> {
  return {
    takings: sumByCurrency(sales, (sale) => toCents(sale.price)),
    gains: sumByCurrency(sales, gainInCents),
  };
}
