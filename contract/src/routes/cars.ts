import { z } from "zod";
import { carPatchSchema, newCarSchema, newUnpostedCarSchema } from "../cars/editing";
import { saleSchema } from "../cars/sales";
import { CAR_SORTS, SORT_ORDERS } from "../cars/sorting";
import { carSchema } from "../cars/views";
import { pageFields, pageOf } from "../core/paging";
import { idParams, idSchema, type RouteTable } from "../core/route";

const userCarsQuery = z.strictObject({
  ...pageFields,
  sort: z.enum(CAR_SORTS).default("createdAt"),
  order: z.enum(SORT_ORDERS).default("desc"),
});
export type UserCarsQuery = z.output<typeof userCarsQuery>;

export const carRoutes = {
  createCar: {
    method: "POST",
    path: "/cars",
    access: "collector",
    summary: "Post a car; the same id again returns the same car",
    body: newCarSchema,
    response: carSchema,
    status: 201,
  },
  createUnpostedCar: {
    method: "POST",
    path: "/cars/unposted",
    access: "collector",
    summary: "Keep a car that has no photo yet, without using a post",
    body: newUnpostedCarSchema,
    response: carSchema,
    status: 201,
  },
  getCar: {
    method: "GET",
    path: "/cars/:id",
    access: "collector",
    summary: "Read a car",
    params: idParams,
    response: carSchema,
  },
  updateCar: {
    method: "PATCH",
    path: "/cars/:id",
    access: "collector",
    summary: "Change some fields; an unposted car's first photo posts it",
    params: idParams,
    body: carPatchSchema,
    response: carSchema,
  },
  deleteCar: {
    method: "DELETE",
    path: "/cars/:id",
    access: "collector",
    summary: "Delete a car with its photos, likes and comments; a repeat succeeds",
    params: idParams,
  },
  recordSale: {
    method: "POST",
    path: "/cars/:id/sales",
    access: "collector",
    summary: "Record the sale of one piece; the same id again changes nothing",
    params: idParams,
    body: saleSchema,
    response: carSchema,
    status: 201,
  },
  undoSale: {
    method: "DELETE",
    path: "/cars/:id/sales/:saleId",
    access: "collector",
    summary: "Take a sale back",
    params: idParams.extend({ saleId: idSchema }),
    response: carSchema,
  },
  listUserCars: {
    method: "GET",
    path: "/users/:id/cars",
    access: "collector",
    summary: "List a collector's cars",
    params: idParams,
    query: userCarsQuery,
    response: pageOf(carSchema),
  },
} as const satisfies RouteTable;
