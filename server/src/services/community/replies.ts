import { randomUUID } from "node:crypto";
import {
  isThreadClosed,
  type NewReply,
  type Page,
  type RepliesQuery,
  type Reply,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { decodeCursor, seqPosition, toPage } from "../../db/paging";
import { ApiError, IdTakenError, NotFoundError } from "../../errors";
import { retirePost, wasPostDeleted } from "../../models/social/deletedPosts";
import {
  deleteReplyRow,
  findReply,
  insertReply,
  selectReplies,
} from "../../models/community/replies";
import { lockThread } from "../../models/community/threads";
import { toReply } from "./boardViews";
import { attachMedia, discardMedia } from "../media/media";
import { notify } from "../social/notifications";
import { requireThread } from "./threads";

export async function listReplies(
  ctx: Context,
  viewerId: string,
  threadId: string,
  { order, cursor, limit }: RepliesQuery,
): Promise<Page<Reply>> {
  await requireThread(ctx, viewerId, threadId);
  const after = decodeCursor(cursor, seqPosition);
  return toPage(
    await selectReplies(ctx.db, viewerId, threadId, { order, after, limit: limit + 1 }),
    limit,
    (row) => row.seq,
    (row) => toReply(ctx, row),
  );
}

export function createReply(
  ctx: Context,
  authorId: string,
  threadId: string,
  { id = randomUUID(), ...post }: NewReply,
): Promise<Reply> {
  return ctx.db.transaction().execute(async (tx) => {
    await lockThread(tx, authorId, threadId);
    const thread = await requireThread({ ...ctx, db: tx }, authorId, threadId);
    // A resend is answered even if the thread has been closed since.
    if (await insertReply(tx, { ...post, id, threadId, authorId })) {
      if (await wasPostDeleted(tx, id)) throw new NotFoundError("reply");
      if (!thread.authorId || isThreadClosed(thread)) {
        throw new ApiError(403, "read_only", "This thread takes no more replies.");
      }
      await attachMedia(tx, { id, ownerId: authorId, purpose: "board" }, post.photoKeys);
      await notify(tx, thread.authorId, {
        type: "reply",
        actorId: authorId,
        targetId: threadId,
        commentId: id,
      });
    }
    const reply = await findReply(tx, authorId, threadId, id);
    if (reply?.authorId !== authorId) throw new IdTakenError("reply");
    return toReply(ctx, reply);
  });
}

/** Works in a thread that a block has hidden since, too: the reply is still its author's. */
export function deleteReply(
  { db }: Context,
  viewerId: string,
  threadId: string,
  id: string,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await lockThread(tx, viewerId, threadId);
    const reply = await findReply(tx, viewerId, threadId, id);
    if (!reply) return;
    if (reply.authorId !== viewerId) {
      throw new ApiError(403, "forbidden", "Only its author can delete a reply.");
    }
    await deleteReplyRow(tx, reply);
    await retirePost(tx, id);
    await discardMedia(tx, reply.photoKeys);
  });
}
