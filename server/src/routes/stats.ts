import { routes } from "@shelfpark/contract";
import { getStats } from "../services/cars/stats";
import { handle, type Handler } from "./handle";

export const statsHandlers: Handler[] = [
  handle(routes.getStats, (ctx, { viewer, query }) => getStats(ctx, viewer.id, query.range)),
];
