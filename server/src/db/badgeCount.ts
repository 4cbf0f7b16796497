import { MAX_BADGE_COUNT } from "@shelfpark/contract";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "./database";

/** Counts the rows of a query from its `from` on, but no further than a badge can show. */
export async function countForBadge(db: Database, from: RawBuilder<unknown>): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (select ${from} limit ${sql.lit(MAX_BADGE_COUNT)}) as counted
  `.execute(db);
  return rows[0]?.count ?? 0;
}
