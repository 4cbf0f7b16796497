import type { Database, Transaction } from "../../db/database";
import { ago } from "../../db/expressions";

/** Follows the deletion of a comment, thread or reply: its notification goes, and its id is spent. */
export async function retirePost(tx: Transaction, id: string): Promise<void> {
  await tx.deleteFrom("notifications").where("commentId", "=", id).execute();
  await tx
    .insertInto("deletedPosts")
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasPostDeleted(db: Database, id: string): Promise<boolean> {
  const post = db.selectFrom("deletedPosts").select("id").where("id", "=", id);
  return (await post.executeTakeFirst()) !== undefined;
}

export async function forgetDeletedPosts(db: Database): Promise<void> {
  await db.deleteFrom("deletedPosts").where("deletedAt", "<", ago("30 days")).execute();
}
