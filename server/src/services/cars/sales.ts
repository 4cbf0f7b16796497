import {
  applySale,
  carState,
  hasSale,
  MAX_QUANTITY,
  undoSale,
  type Car,
  type Sale,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { RuleError } from "../../errors";
import { editOwnCar } from "./cars";

export function recordSale(ctx: Context, ownerId: string, carId: string, sale: Sale): Promise<Car> {
  return editOwnCar(ctx, ownerId, carId, (car) => {
    if (hasSale(car, sale.id)) return car;
    if (carState(car) !== "owned") {
      throw new RuleError("not_owned", "Only a car you own can be marked as sold.");
    }
    if (car.sales.length >= MAX_QUANTITY) {
      throw new RuleError("too_many_sales", "This car can't hold more sales. Add it as a new car.");
    }
    return applySale(car, sale);
  });
}

export function takeSaleBack(
  ctx: Context,
  ownerId: string,
  carId: string,
  saleId: string,
): Promise<Car> {
  return editOwnCar(ctx, ownerId, carId, (car) => undoSale(car, saleId));
}
