import { routes } from "@shelfpark/contract";
import { listBoards } from "../services/community/boards";
import { createReply, deleteReply, listReplies } from "../services/community/replies";
import {
  createThread,
  deleteThread,
  listThreads,
  requireThread,
} from "../services/community/threads";
import { handle, type Handler } from "./handle";

export const boardHandlers: Handler[] = [
  handle(routes.listBoards, (ctx, { viewer }) => listBoards(ctx, viewer.id)),
  handle(routes.listThreads, (ctx, { viewer, params, query }) =>
    listThreads(ctx, viewer.id, params.id, query),
  ),
  handle(routes.createThread, (ctx, { viewer, params, body }) =>
    createThread(ctx, viewer.id, params.id, body),
  ),
  handle(routes.getThread, (ctx, { viewer, params }) => requireThread(ctx, viewer.id, params.id)),
  handle(routes.deleteThread, (ctx, { viewer, params }) => deleteThread(ctx, viewer.id, params.id)),
  handle(routes.listReplies, (ctx, { viewer, params, query }) =>
    listReplies(ctx, viewer.id, params.id, query),
  ),
  handle(routes.createReply, (ctx, { viewer, params, body }) =>
    createReply(ctx, viewer.id, params.id, body),
  ),
  handle(routes.deleteReply, (ctx, { viewer, params }) =>
    deleteReply(ctx, viewer.id, params.id, params.replyId),
  ),
];
