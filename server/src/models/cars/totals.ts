import type { Stats } from "@shelfpark/contract";
import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { isAmong, today } from "../../db/expressions";
import type { Tables } from "../../db/tables";

export async function addToTotals(
  tx: Transaction,
  changes: Tables["collectionTotals"][],
): Promise<void> {
  if (changes.length === 0) return;
  await tx
    .insertInto("collectionTotals")
    .values(changes)
    .onConflict((conflict) =>
      conflict.columns(["userId", "currency"]).doUpdateSet({
        totalValue: sql`"collectionTotals"."totalValue" + excluded."totalValue"`,
        carCount: sql`"collectionTotals"."carCount" + excluded."carCount"`,
      }),
    )
    .execute();
}

export function selectTotals(db: Database, userId: string): Promise<Stats["notConverted"]> {
  return db
    .selectFrom("collectionTotals")
    .select(["currency", "totalValue", "carCount"])
    .where("userId", "=", userId)
    .where("carCount", ">", 0)
    .orderBy("currency")
    .execute();
}

/** Call with the users locked. */
export async function writeSnapshots(db: Database, userIds: string[]): Promise<void> {
  await sql`
    insert into "valueSnapshots" ("userId", date, currency, "totalValue", "carCount")
    select "userId", ${today}, currency, "totalValue", "carCount"
    from "collectionTotals" where ${isAmong("userId", userIds)}
    on conflict ("userId", date, currency)
    do update set "totalValue" = excluded."totalValue", "carCount" = excluded."carCount"
  `.execute(db);
}

/** The next collectors by id, locked so that no save can change their totals meanwhile. */
export async function lockCollectorsAfter(
  tx: Transaction,
  afterId: string | undefined,
  limit: number,
): Promise<string[]> {
  const all = tx
    .selectFrom("users")
    .select("id")
    .where("postCount", ">", 0)
    .where("deletedAt", "is", null);
  const rows = await (afterId ? all.where("id", ">", afterId) : all)
    .orderBy("id")
    .limit(limit)
    .forShare()
    .execute();
  return rows.map(({ id }) => id);
}

/** The value in one currency, beside the count of cars in all of them. */
export function selectHistory(
  db: Database,
  userId: string,
  currency: string,
  span: string,
): Promise<Stats["history"]> {
  const value = sql<string>`coalesce(sum("totalValue") filter (where currency = ${currency}), 0.00)`;
  return db
    .selectFrom("valueSnapshots")
    .select(["date", value.as("totalValue"), sql<number>`sum("carCount")`.as("carCount")])
    .where("userId", "=", userId)
    .where("date", ">=", sql<string>`(now() at time zone 'utc' - ${span}::interval)::date`)
    .groupBy("date")
    .orderBy("date")
    .execute();
}
