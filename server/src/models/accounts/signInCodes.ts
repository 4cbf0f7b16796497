import { sql, type Insertable, type Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { ago } from "../../db/expressions";
import type { Tables } from "../../db/tables";

export type CodeRow = Selectable<Tables["signInCodes"]> & { ageSeconds: number };

/** An address's codes of the last day, newest first, locked against parallel requests and guesses. */
export async function lockRecentCodes(tx: Transaction, emailHash: string): Promise<CodeRow[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`.execute(tx);
  return tx
    .selectFrom("signInCodes")
    .selectAll()
    .select(sql<number>`date_part('epoch', clock_timestamp() - "createdAt")`.as("ageSeconds"))
    .where("emailHash", "=", emailHash)
    .where("createdAt", ">", ago("1 day"))
    .orderBy("id", "desc")
    .execute();
}

export async function countLastHoursCodes(db: Database, clientHash: string): Promise<number> {
  const { count } = await db
    .selectFrom("signInCodes")
    .select(db.fn.countAll<number>().as("count"))
    .where("clientHash", "=", clientHash)
    .where("createdAt", ">", ago("1 hour"))
    .executeTakeFirstOrThrow();
  return count;
}

export function insertCode(
  tx: Transaction,
  code: Insertable<Tables["signInCodes"]>,
): Promise<{ id: number }> {
  return tx.insertInto("signInCodes").values(code).returning("id").executeTakeFirstOrThrow();
}

export async function recordGuess(tx: Transaction, code: CodeRow, used: boolean): Promise<void> {
  await tx
    .updateTable("signInCodes")
    .set({ guesses: code.guesses + 1, used })
    .where("id", "=", code.id)
    .execute();
}

export async function deleteUntriedCode(tx: Transaction, id: number): Promise<void> {
  await tx.deleteFrom("signInCodes").where("id", "=", id).where("guesses", "=", 0).execute();
}

export async function deleteCodesSentTo(tx: Transaction, emailHash: string): Promise<void> {
  await tx.deleteFrom("signInCodes").where("emailHash", "=", emailHash).execute();
}

export async function deleteOldCodes(db: Database): Promise<void> {
  await db.deleteFrom("signInCodes").where("createdAt", "<", ago("1 day")).execute();
}
