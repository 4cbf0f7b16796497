import type { Insertable, Selectable, SelectQueryBuilder } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import type { Tables } from "../../db/tables";
import { addToCarCounter } from "./reactions";
import { userOf, type AuthorColumns, type UserRow } from "../accounts/users";
import { userVisibleTo } from "../visibility";

export type CommentRow = Selectable<Tables["comments"]> & AuthorColumns;

function visibleComments(
  db: Database,
  viewerId: string,
  carId: string,
): SelectQueryBuilder<Tables & { author: UserRow }, "comments" | "author", CommentRow> {
  return db
    .selectFrom("comments")
    .crossJoinLateral(userOf("comments.authorId").as("author"))
    .selectAll("comments")
    .select(["handle", "avatarKey", "country"])
    .where("comments.carId", "=", carId)
    .where(userVisibleTo(viewerId, "author"));
}

export function selectComments(
  db: Database,
  viewerId: string,
  carId: string,
  { before, limit }: SeqWindow,
): Promise<CommentRow[]> {
  return visibleComments(db, viewerId, carId)
    .where("comments.seq", "<", before)
    .orderBy("comments.seq", "desc")
    .limit(limit)
    .execute();
}

export function findComment(
  db: Database,
  viewerId: string,
  carId: string,
  id: string,
): Promise<CommentRow | undefined> {
  return visibleComments(db, viewerId, carId).where("comments.id", "=", id).executeTakeFirst();
}

export function findCommentAuthor(
  db: Database,
  carId: string,
  id: string,
): Promise<{ authorId: string } | undefined> {
  return db
    .selectFrom("comments")
    .select("authorId")
    .where((where) => where.and({ id, carId }))
    .executeTakeFirst();
}

/** Says whether the comment is new, which it isn't when its id is in use. */
export async function insertComment(
  tx: Transaction,
  comment: Insertable<Tables["comments"]>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows: inserted } = await tx
    .insertInto("comments")
    .values(comment)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (inserted) await addToCarCounter(tx, comment.carId, "commentCount", 1);
  return Boolean(inserted);
}

export async function deleteCommentRow(tx: Transaction, id: string): Promise<void> {
  const deleted = await tx
    .deleteFrom("comments")
    .where("id", "=", id)
    .returning("carId")
    .executeTakeFirst();
  if (deleted) await addToCarCounter(tx, deleted.carId, "commentCount", -1);
}
