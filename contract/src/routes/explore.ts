import { z } from "zod";
import { carFiltersSchema, switchSchema } from "../cars/filters";
import { carSchema } from "../cars/views";
import { pageFields, pageOf } from "../core/paging";
import type { RouteTable } from "../core/route";
import { textSchema } from "../core/text";
import { userSchema } from "./profile";

const searchSchema = textSchema("A search", 0, 200);

const carSearchQuery = carFiltersSchema.safeExtend({
  ...pageFields,
  q: searchSchema.optional().describe("Word beginnings of make, model, casting or item number."),
  following: switchSchema.optional().describe("Only cars of collectors whom the caller follows."),
  wishlist: switchSchema.optional().describe("Only cars for sale that the caller wishes for."),
});
export type CarSearchQuery = z.output<typeof carSearchQuery>;
export type CarSearch = Omit<CarSearchQuery, keyof typeof pageFields>;

const userSearchQuery = z.strictObject({ ...pageFields, q: searchSchema.default("") });
export type UserSearchQuery = z.output<typeof userSearchQuery>;

export const exploreRoutes = {
  searchCars: {
    method: "GET",
    path: "/cars",
    access: "collector",
    summary: "Browse, search and filter everyone's cars, newest first",
    query: carSearchQuery,
    response: pageOf(carSchema),
  },
  searchUsers: {
    method: "GET",
    path: "/users",
    access: "collector",
    summary: "Find collectors by the beginning of their handle",
    query: userSearchQuery,
    response: pageOf(userSchema),
  },
} as const satisfies RouteTable;
