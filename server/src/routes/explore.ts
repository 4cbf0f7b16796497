import { routes } from "@shelfpark/contract";
import { searchCars, searchUsers } from "../services/search/explore";
import { handle, type Handler } from "./handle";

export const exploreHandlers: Handler[] = [
  handle(routes.searchCars, (ctx, { viewer, query }) => searchCars(ctx, viewer.id, query)),
  handle(routes.searchUsers, (ctx, { viewer, query }) => searchUsers(ctx, viewer.id, query)),
];
