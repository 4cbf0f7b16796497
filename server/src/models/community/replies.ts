import type { ReplyOrder } from "@shelfpark/contract";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Tables } from "../../db/tables";
import { userOf, type AuthorColumns, type UserRow } from "../accounts/users";
import { userVisibleTo } from "../visibility";

export type ReplyRow = Selectable<Tables["replies"]> & AuthorColumns;

interface ReplyWindow {
  order: ReplyOrder;
  /** The `seq` of the last row on the page before. */
  after: number | undefined;
  limit: number;
}

function visibleReplies(
  db: Database,
  viewerId: string,
  threadId: string,
): SelectQueryBuilder<Tables & { author: UserRow }, "replies" | "author", ReplyRow> {
  return db
    .selectFrom("replies")
    .crossJoinLateral(userOf("replies.authorId").as("author"))
    .selectAll("replies")
    .select(["handle", "avatarKey", "country"])
    .where("threadId", "=", threadId)
    .where(userVisibleTo(viewerId, "author"));
}

export function selectReplies(
  db: Database,
  viewerId: string,
  threadId: string,
  { order, after, limit }: ReplyWindow,
): Promise<ReplyRow[]> {
  const all = visibleReplies(db, viewerId, threadId);
  const rest = after === undefined ? all : all.where("seq", order === "asc" ? ">" : "<", after);
  return rest.orderBy("seq", order).limit(limit).execute();
}

export function findReply(
  db: Database,
  viewerId: string,
  threadId: string,
  id: string,
): Promise<ReplyRow | undefined> {
  return visibleReplies(db, viewerId, threadId).where("replies.id", "=", id).executeTakeFirst();
}

/** The activity follows the newest reply, so replying and deleting again bumps no thread. */
async function countReply(tx: Transaction, threadId: string, change: 1 | -1): Promise<void> {
  await sql`
    update threads set "replyCount" = "replyCount" + ${change}, "lastActivityAt" = coalesce(
      (select "createdAt" from replies where "threadId" = ${threadId} order by seq desc limit 1),
      "createdAt")
    where id = ${threadId}
  `.execute(tx);
}

/** Call with the thread locked. Says whether the reply is new, which it isn't if its id is in use. */
export async function insertReply(
  tx: Transaction,
  reply: Insertable<Tables["replies"]>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows: inserted } = await tx
    .insertInto("replies")
    .values(reply)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (inserted) await countReply(tx, reply.threadId, 1);
  return Boolean(inserted);
}

/** Call with the thread locked. */
export async function deleteReplyRow(tx: Transaction, { id, threadId }: ReplyRow): Promise<void> {
  const { numDeletedRows } = await tx.deleteFrom("replies").where("id", "=", id).executeTakeFirst();
  if (numDeletedRows) await countReply(tx, threadId, -1);
}
