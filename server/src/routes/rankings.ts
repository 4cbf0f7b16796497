import { routes } from "@shelfpark/contract";
import { getRanking } from "../services/community/rankings";
import { handle, type Handler } from "./handle";

export const rankingHandlers: Handler[] = [
  handle(routes.getRanking, (ctx, { viewer, query }) => getRanking(ctx, viewer.id, query)),
];
