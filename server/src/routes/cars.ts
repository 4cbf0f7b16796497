import { routes } from "@shelfpark/contract";
import { createCar, deleteCar, getCar, listUserCars, updateCar } from "../services/cars/cars";
import { recordSale, takeSaleBack } from "../services/cars/sales";
import { handle, type Handler } from "./handle";

export const carHandlers: Handler[] = [
  handle(routes.createCar, (ctx, { viewer, body }) => createCar(ctx, viewer.id, body)),
  handle(routes.createUnpostedCar, (ctx, { viewer, body }) => createCar(ctx, viewer.id, body)),
  handle(routes.getCar, (ctx, { viewer, params }) => getCar(ctx, viewer.id, params.id)),
  handle(routes.updateCar, (ctx, { viewer, params, body }) =>
    updateCar(ctx, viewer.id, params.id, body),
  ),
  handle(routes.deleteCar, (ctx, { viewer, params }) => deleteCar(ctx, viewer.id, params.id)),
  handle(routes.recordSale, (ctx, { viewer, params, body }) =>
    recordSale(ctx, viewer.id, params.id, body),
  ),
  handle(routes.undoSale, (ctx, { viewer, params }) =>
    takeSaleBack(ctx, viewer.id, params.id, params.saleId),
  ),
  handle(routes.listUserCars, (ctx, { viewer, params, query }) =>
    listUserCars(ctx, viewer.id, params.id, query),
  ),
];
