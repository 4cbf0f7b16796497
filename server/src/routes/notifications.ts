import { routes } from "@shelfpark/contract";
import {
  countUnreadNotifications,
  listNotifications,
  readAllNotifications,
  readNotification,
} from "../services/social/notifications";
import { handle, type Handler } from "./handle";

export const notificationHandlers: Handler[] = [
  handle(routes.listNotifications, (ctx, { viewer, query }) =>
    listNotifications(ctx, viewer.id, query),
  ),
  handle(routes.countUnreadNotifications, (ctx, { viewer }) =>
    countUnreadNotifications(ctx, viewer.id),
  ),
  handle(routes.readNotification, (ctx, { viewer, params }) =>
    readNotification(ctx, viewer.id, params.id),
  ),
  handle(routes.readAllNotifications, (ctx, { viewer }) => readAllNotifications(ctx, viewer.id)),
];
