import { sql, type RawBuilder } from "kysely";
import type { Database, Transaction } from "../../db/database";

function hashOf(userId: string): RawBuilder<Buffer> {
  return sql`sha256(uuid_send(${userId}))`;
}

/** Frees the address and the handle. The row stays until all that refers to it is purged. */
export async function markDeleted(tx: Transaction, id: string): Promise<void> {
  await tx
    .updateTable("users")
    .set({ deletedAt: sql`now()`, email: null, handle: null, avatarKey: null, country: null })
    .where("id", "=", id)
    .execute();
  await tx
    .insertInto("deletedAccounts")
    .values({ idHash: hashOf(id) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasAccountDeleted(db: Database, id: string): Promise<boolean> {
  const mark = db.selectFrom("deletedAccounts").select("idHash").where("idHash", "=", hashOf(id));
  return (await mark.executeTakeFirst()) !== undefined;
}

export async function selectDeletedUserIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom("users")
    .select("id")
    .where("deletedAt", "is not", null)
    .orderBy("deletedAt")
    .execute();
  return rows.map(({ id }) => id);
}

/** Its foreign keys take the account's reports along, and leave admin log entries anonymous. */
export async function deleteUser(tx: Transaction, id: string): Promise<void> {
  await tx.deleteFrom("users").where("id", "=", id).execute();
}
