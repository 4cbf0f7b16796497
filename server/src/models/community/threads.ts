import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Tables } from "../../db/tables";
import { holdUsers, type AuthorColumns } from "../accounts/users";
import { userVisibleTo } from "../visibility";

export interface ThreadRow extends Selectable<Tables["threads"]>, AuthorColumns {
  authorDeleted: boolean;
}

const authorDeleted = sql<boolean>`(starter.id is null or starter."deletedAt" is not null)`;

/** The viewer may open a row of `threads` whose author is left-joined as `starter`. */
export function threadVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`case when ${authorDeleted} then threads."replyCount" > 0
    else ${userVisibleTo(viewerId, "starter")}
      and (threads.title is not null or threads."replyCount" > 0) end`;
}

function visibleThreads(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "threads", ThreadRow> {
  return db
    .selectFrom("threads")
    .leftJoin("users as starter", "starter.id", "threads.authorId")
    .selectAll("threads")
    .select(["handle", "avatarKey", "country", authorDeleted.as("authorDeleted")])
    .where(threadVisibleTo(viewerId));
}

/** `after` is the last activity and the id of the last row on the page before. */
export function selectThreads(
  db: Database,
  viewerId: string,
  boardId: string,
  { after, limit }: { after: [Date, string] | undefined; limit: number },
): Promise<ThreadRow[]> {
  const all = visibleThreads(db, viewerId).where("boardId", "=", boardId);
  const rest = after
    ? all.where(sql<boolean>`("lastActivityAt", threads.id) < (${sql.join(after)})`)
    : all;
  return rest
    .orderBy("lastActivityAt", "desc")
    .orderBy("threads.id", "desc")
    .limit(limit)
    .execute();
}

export function findThread(
  db: Database,
  viewerId: string,
  id: string,
): Promise<ThreadRow | undefined> {
  return visibleThreads(db, viewerId).where("threads.id", "=", id).executeTakeFirst();
}

/** Holds off every other change to a thread and its replies. */
export async function lockThread(tx: Transaction, viewerId: string, id: string): Promise<void> {
  await holdUsers(tx, viewerId, sql`(select "authorId" from threads where id = ${id})`);
  await sql`select from threads where id = ${id} for no key update`.execute(tx);
}

/** Says whether the thread is new, which it isn't when its id is in use. */
export async function insertThread(
  tx: Transaction,
  thread: Insertable<Tables["threads"]>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto("threads")
    .values(thread)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

export async function hasRepliesByOthers(
  db: Database,
  id: string,
  authorId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from replies where "threadId" = ${id} and "authorId" <> ${authorId} order by seq limit 1
  `.execute(db);
  return rows.length > 0;
}

export async function blankThread(tx: Transaction, id: string): Promise<void> {
  await tx
    .updateTable("threads")
    .set({ title: null, body: null, photoKeys: [] })
    .where("id", "=", id)
    .execute();
}

/** Deletes the replies too, and returns the keys of their photos. */
export async function deleteThreadRow(tx: Transaction, id: string): Promise<string[]> {
  const replies = await tx
    .deleteFrom("replies")
    .where("threadId", "=", id)
    .returning("photoKeys")
    .execute();
  await tx.deleteFrom("threads").where("id", "=", id).execute();
  return replies.flatMap(({ photoKeys }) => photoKeys);
}
