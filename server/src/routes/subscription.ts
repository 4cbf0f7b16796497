import { routes } from "@shelfpark/contract";
import { claimPurchase } from "../services/billing/subscriptions";
import { handle, type Handler } from "./handle";

export const subscriptionHandlers: Handler[] = [
  handle(routes.claimPurchase, (ctx, { viewer, body }) =>
    claimPurchase(ctx, viewer.id, body.proof),
  ),
];
