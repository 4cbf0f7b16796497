import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";
import { lockInOrder, selectBatch, type PurgeStep } from "./batches";

/** A deleted thread stays only for its replies. */
async function deleteEmptyThreads(tx: Transaction, ids: string[]): Promise<void> {
  await tx
    .deleteFrom("threads")
    .where(isAmong("id", ids))
    .where("title", "is", null)
    .where(sql<boolean>`not exists (select from replies where "threadId" = threads.id)`)
    .execute();
}

export const deleteReplies: PurgeStep = async (tx, userId) => {
  const theirs = sql`replies where "authorId" = ${userId}`;
  const threadIds = await selectBatch(tx, sql`select "threadId" as id from ${theirs}`);
  if (threadIds.length === 0) return false;
  await lockInOrder(tx, "threads", threadIds);
  await sql`
    with gone as (delete from ${theirs} and "threadId" = any(${threadIds}) returning "threadId")
    update threads set
      "replyCount" = "replyCount" - (select count(*) from gone where "threadId" = id),
      "lastActivityAt" = coalesce((
        select "createdAt" from replies where "threadId" = threads.id and "authorId" <> ${userId}
        order by seq desc limit 1
      ), "createdAt")
    where id = any(${threadIds})
  `.execute(tx);
  await deleteEmptyThreads(tx, threadIds);
  return true;
};

export const blankThreads: PurgeStep = async (tx, userId) => {
  const ids = await selectBatch(tx, sql`select id from threads where "authorId" = ${userId}`);
  if (ids.length === 0) return false;
  await tx
    .updateTable("threads")
    .set({ authorId: null, title: null, body: null, photoKeys: [] })
    .where(isAmong("id", ids))
    .execute();
  await deleteEmptyThreads(tx, ids);
  return true;
};
