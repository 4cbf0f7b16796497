import { isThreadClosed, type Reply, type Thread } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { ReplyRow } from "../../models/community/replies";
import type { ThreadRow } from "../../models/community/threads";
import { publicPhoto } from "../media/photoAccess";
import { toUserSummary } from "../accounts/userViews";

type PostFields = Omit<Reply, "threadId" | "authorId" | "author">;

function toPostFields(ctx: Context, row: ThreadRow | ReplyRow, isWithheld: boolean): PostFields {
  const photoKeys = isWithheld ? [] : row.photoKeys;
  return {
    id: row.id,
    body: isWithheld ? null : row.body,
    photoKeys,
    photos: photoKeys.map((key) => publicPhoto(ctx, key)),
    removed: row.removed,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toThread(ctx: Context, row: ThreadRow): Thread {
  const authorId = row.authorDeleted ? null : row.authorId;
  const deleted = row.authorDeleted || row.title === null;
  const isClosed = isThreadClosed({ removed: row.removed, deleted });
  return {
    ...toPostFields(ctx, row, isClosed),
    boardId: row.boardId,
    authorId,
    author: authorId ? toUserSummary(ctx, { ...row, id: authorId }) : null,
    title: isClosed ? null : row.title,
    deleted,
    replyCount: row.replyCount,
    lastActivityAt: row.lastActivityAt.toISOString(),
  };
}

export function toReply(ctx: Context, row: ReplyRow): Reply {
  return {
    ...toPostFields(ctx, row, row.removed),
    threadId: row.threadId,
    authorId: row.authorId,
    author: toUserSummary(ctx, { ...row, id: row.authorId }),
  };
}
