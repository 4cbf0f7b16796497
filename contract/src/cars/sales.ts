import { z } from "zod";
import { daySchema } from "../core/dates";
import { priceSchema } from "../core/money";
import { currencySchema } from "../core/regions";
import { idSchema } from "../core/route";
import { MAX_QUANTITY, type CarFields } from "./fields";

/** The sale of one piece. Only its seller sees it. */
export const saleSchema = z.strictObject({
  id: idSchema,
  price: priceSchema,
  currency: currencySchema,
  soldOn: daySchema,
});
export type Sale = z.output<typeof saleSchema>;

type Sellable = Pick<CarFields, "quantity" | "forSale"> & { sales: Sale[] };

export function hasSale(car: Sellable, saleId: string): boolean {
  return car.sales.some((sale) => sale.id === saleId);
}

/** Selling the last piece ends the listing. The same sale again changes nothing. */
export function applySale<Car extends Sellable>(car: Car, sale: Sale): Car {
  if (hasSale(car, sale.id) || car.quantity === 0) return car;
  const quantity = car.quantity - 1;
  return { ...car, quantity, forSale: car.forSale && quantity > 0, sales: [...car.sales, sale] };
}

export function undoSale<Car extends Sellable>(car: Car, saleId: string): Car {
  if (!hasSale(car, saleId)) return car;
  const sales = car.sales.filter((sale) => sale.id !== saleId);
  return { ...car, quantity: Math.min(car.quantity + 1, MAX_QUANTITY), sales };
}
