import { routes } from "@shelfpark/contract";
import {
  countUnreadMessages,
  listConversations,
  listMessages,
  openConversation,
  startConversation,
} from "../services/chat/conversations";
import { handle, type Handler } from "./handle";

export const chatHandlers: Handler[] = [
  handle(routes.listConversations, (ctx, { viewer, query }) =>
    listConversations(ctx, viewer.id, query),
  ),
  handle(routes.startConversation, (ctx, { viewer, body }) =>
    startConversation(ctx, viewer.id, body.userId),
  ),
  handle(routes.countUnreadMessages, (ctx, { viewer }) => countUnreadMessages(ctx, viewer.id)),
  handle(routes.getConversation, (ctx, { viewer, params }) =>
    openConversation(ctx, viewer.id, params.id),
  ),
  handle(routes.listMessages, (ctx, { viewer, params, query }) =>
    listMessages(ctx, viewer.id, params.id, query),
  ),
];
