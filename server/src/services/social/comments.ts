import { randomUUID } from "node:crypto";
import {
  mayDeleteComment,
  type Comment,
  type NewComment,
  type Page,
  type PageQuery,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { pageNewestFirst } from "../../db/newestFirst";
import { ApiError, IdTakenError, NotFoundError } from "../../errors";
import {
  deleteCommentRow,
  findComment,
  findCommentAuthor,
  insertComment,
  selectComments,
  type CommentRow,
} from "../../models/social/comments";
import { retirePost, wasPostDeleted } from "../../models/social/deletedPosts";
import { requireVisibleCar } from "../cars/cars";
import { notify } from "./notifications";
import { reactToCar } from "./reactions";
import { toUserSummary } from "../accounts/userViews";

function toComment(ctx: Context, row: CommentRow): Comment {
  return {
    id: row.id,
    carId: row.carId,
    authorId: row.authorId,
    author: toUserSummary(ctx, { ...row, id: row.authorId }),
    text: row.removed ? null : row.text,
    removed: row.removed,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listComments(
  ctx: Context,
  viewerId: string,
  carId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  await requireVisibleCar(ctx.db, viewerId, carId);
  return pageNewestFirst(
    query,
    (window) => selectComments(ctx.db, viewerId, carId, window),
    (row) => toComment(ctx, row),
  );
}

export function createComment(
  ctx: Context,
  authorId: string,
  carId: string,
  { id = randomUUID(), text }: NewComment,
): Promise<Comment> {
  return reactToCar(ctx.db, authorId, carId, async (tx, { ownerId }) => {
    if (await insertComment(tx, { id, carId, authorId, text })) {
      if (await wasPostDeleted(tx, id)) throw new NotFoundError("comment");
      await notify(tx, ownerId, {
        type: "comment",
        actorId: authorId,
        targetId: carId,
        commentId: id,
      });
    }
    const comment = await findComment(tx, authorId, carId, id);
    if (comment?.authorId !== authorId) throw new IdTakenError("comment");
    return toComment(ctx, comment);
  });
}

export function deleteComment(
  { db }: Context,
  viewerId: string,
  carId: string,
  commentId: string,
): Promise<void> {
  return reactToCar(db, viewerId, carId, async (tx, { ownerId }) => {
    // Across a block too: an owner who blocks a heckler can still take the comment down.
    const comment = await findCommentAuthor(tx, carId, commentId);
    if (!comment) return;
    if (!mayDeleteComment(viewerId, comment, ownerId)) {
      const message = "Only its author or the car's owner can delete a comment.";
      throw new ApiError(403, "forbidden", message);
    }
    await deleteCommentRow(tx, commentId);
    await retirePost(tx, commentId);
  });
}
