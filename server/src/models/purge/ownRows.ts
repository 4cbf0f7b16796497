import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../db/database";
import type { Tables } from "../../db/tables";
import { BATCH_ROWS, inBatch, statementStep, type PurgeStep } from "./batches";

function deleting(table: keyof Tables, owned: (userId: string) => RawBuilder<unknown>): PurgeStep {
  return statementStep(
    (userId) => sql`delete from ${sql.table(table)} where ${inBatch(table, owned(userId))}`,
  );
}

/** The tables in which one account can have very many rows. The rest cascade from the user's. */
export const deleteOwnRows: PurgeStep[] = [
  deleting("cars", (id) => sql`"ownerId" = ${id}`),
  deleting("deletedCars", (id) => sql`"ownerId" = ${id}`),
  deleting("notifications", (id) => sql`"userId" = ${id}`),
  deleting("notifications", (id) => sql`"actorId" = ${id}`),
  deleting(
    "importedRows",
    (id) => sql`"importId" in (select id from imports where "ownerId" = ${id})`,
  ),
];

/** Unused uploads and reports' copies are among them. */
export async function selectMediaKeys(db: Database, ownerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("media")
    .select("key")
    .where("ownerId", "=", ownerId)
    .limit(BATCH_ROWS)
    .execute();
  return rows.map(({ key }) => key);
}
