import { sql, type RawBuilder } from "kysely";
import type { Transaction } from "../../db/database";

export const BATCH_ROWS = 500;

/** Does one batch of a deleted account's purge, and says whether it found anything to do. */
export type PurgeStep = (tx: Transaction, userId: string) => Promise<boolean>;

/** Batches of all purges take turns, as two accounts' rows can cascade into each other. */
export async function takePurgeTurn(tx: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('purge', 0))`.execute(tx);
}

/** The first batch of a query that selects a column named `id`. */
export async function selectBatch(tx: Transaction, query: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`${query} limit ${sql.lit(BATCH_ROWS)}`.execute(tx);
  return rows.map(({ id }) => id);
}

export async function lockInOrder(
  tx: Transaction,
  table: "users" | "cars" | "threads",
  ids: string[] | RawBuilder<unknown>,
): Promise<void> {
  await sql`
    select from ${sql.table(table)} where id = any(${ids}) order by id for no key update
  `.execute(tx);
}

/** A step that is one statement. */
export function statementStep(statement: (userId: string) => RawBuilder<unknown>): PurgeStep {
  return async (tx, userId) => Boolean((await statement(userId).execute(tx)).numAffectedRows);
}

/** Narrows a condition to one batch, whatever the table's key is. */
export function inBatch(table: string, condition: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`ctid = any(array(
    select ctid from ${sql.table(table)} where ${condition} limit ${sql.lit(BATCH_ROWS)}
  ))`;
}
