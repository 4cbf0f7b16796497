import { routes } from "@shelfpark/contract";
import { syncCollection } from "../services/cars/sync";
import { handle, type Handler } from "./handle";

export const syncHandlers: Handler[] = [
  handle(routes.sync, (ctx, { viewer, query }) => syncCollection(ctx, viewer.id, query.cursor)),
];
