import { randomUUID } from "node:crypto";
import type { NewThread, Page, PageQuery, Thread } from "@shelfpark/contract";
import type { Context } from "../../context";
import { decodeCursor, momentPosition, toPage } from "../../db/paging";
import { ApiError, IdTakenError, NotFoundError } from "../../errors";
import { retirePost, wasPostDeleted } from "../../models/social/deletedPosts";
import {
  blankThread,
  deleteThreadRow,
  findThread,
  hasRepliesByOthers,
  insertThread,
  lockThread,
  selectThreads,
} from "../../models/community/threads";
import { requireBoard } from "./boards";
import { toThread } from "./boardViews";
import { attachMedia, discardMedia } from "../media/media";

export async function listThreads(
  ctx: Context,
  viewerId: string,
  boardId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Thread>> {
  await requireBoard(ctx.db, boardId);
  const after = decodeCursor(cursor, momentPosition);
  return toPage(
    await selectThreads(ctx.db, viewerId, boardId, { after, limit: limit + 1 }),
    limit,
    (row) => [row.lastActivityAt.getTime(), row.id],
    (row) => toThread(ctx, row),
  );
}

export async function requireThread(ctx: Context, viewerId: string, id: string): Promise<Thread> {
  const row = await findThread(ctx.db, viewerId, id);
  if (!row) throw new NotFoundError("thread");
  return toThread(ctx, row);
}

export function createThread(
  ctx: Context,
  authorId: string,
  boardId: string,
  { id = randomUUID(), ...post }: NewThread,
): Promise<Thread> {
  return ctx.db.transaction().execute(async (tx) => {
    await requireBoard(tx, boardId);
    if (await insertThread(tx, { ...post, id, boardId, authorId })) {
      if (await wasPostDeleted(tx, id)) throw new NotFoundError("thread");
      await attachMedia(tx, { id, ownerId: authorId, purpose: "board" }, post.photoKeys);
    }
    const thread = await findThread(tx, authorId, id);
    if (thread?.authorId !== authorId) throw new IdTakenError("thread");
    return toThread(ctx, thread);
  });
}

export function deleteThread({ db }: Context, viewerId: string, id: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await lockThread(tx, viewerId, id);
    const thread = await findThread(tx, viewerId, id);
    if (!thread) return;
    if (thread.authorId !== viewerId) {
      throw new ApiError(403, "forbidden", "Only its author can delete a thread.");
    }
    if (await hasRepliesByOthers(tx, id, viewerId)) await blankThread(tx, id);
    else await discardMedia(tx, await deleteThreadRow(tx, id));
    await discardMedia(tx, thread.photoKeys);
    await retirePost(tx, id);
  });
}
