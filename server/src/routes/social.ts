import { routes } from "@shelfpark/contract";
import { blockUser, listBlocks, unblockUser } from "../services/social/blocks";
import { createComment, deleteComment, listComments } from "../services/social/comments";
import { followUser, getCollector, listFollows, unfollowUser } from "../services/social/follows";
import { likeCar, unlikeCar } from "../services/social/likes";
import { handle, type Handler } from "./handle";

export const socialHandlers: Handler[] = [
  handle(routes.likeCar, (ctx, { viewer, params }) => likeCar(ctx, viewer.id, params.id)),
  handle(routes.unlikeCar, (ctx, { viewer, params }) => unlikeCar(ctx, viewer.id, params.id)),
  handle(routes.listComments, (ctx, { viewer, params, query }) =>
    listComments(ctx, viewer.id, params.id, query),
  ),
  handle(routes.createComment, (ctx, { viewer, params, body }) =>
    createComment(ctx, viewer.id, params.id, body),
  ),
  handle(routes.deleteComment, (ctx, { viewer, params }) =>
    deleteComment(ctx, viewer.id, params.id, params.commentId),
  ),
  handle(routes.getUser, (ctx, { viewer, params }) => getCollector(ctx, viewer.id, params.id)),
  handle(routes.followUser, (ctx, { viewer, params }) => followUser(ctx, viewer.id, params.id)),
  handle(routes.unfollowUser, (ctx, { viewer, params }) => unfollowUser(ctx, viewer.id, params.id)),
  handle(routes.listFollowers, (ctx, { viewer, params, query }) =>
    listFollows(ctx, viewer.id, { userId: params.id, side: "followers" }, query),
  ),
  handle(routes.listFollowing, (ctx, { viewer, params, query }) =>
    listFollows(ctx, viewer.id, { userId: params.id, side: "following" }, query),
  ),
  handle(routes.blockUser, (ctx, { viewer, params }) => blockUser(ctx, viewer.id, params.id)),
  handle(routes.unblockUser, (ctx, { viewer, params }) => unblockUser(ctx, viewer.id, params.id)),
  handle(routes.listBlocks, (ctx, { viewer, query }) => listBlocks(ctx, viewer.id, query)),
];
