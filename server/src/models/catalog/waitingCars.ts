import { sql, type Expression } from "kysely";
import type { Database } from "../../db/database";
import { isAmong } from "../../db/expressions";

interface ListedName {
  nameKey: string;
  manufacturerId: string;
}

/** An active manufacturer goes by its own name, and by every spelling approved as it. */
const listedNames = sql`(
  select "nameKey", id as "manufacturerId", null::bigint as "requestSeq"
  from manufacturers where active
  union all
  select request."nameKey", "manufacturerId", seq
  from "manufacturerRequests" request join manufacturers on manufacturers.id = "manufacturerId"
  where active
) as names`;

/** The manufacturer's id for each key that has one. Its own name beats the latest approval. */
export async function findListedNames(db: Database, keys: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<ListedName>`
    select distinct on ("nameKey") "nameKey", "manufacturerId" from ${listedNames}
    where ${isAmong("nameKey", keys)} order by "nameKey", "requestSeq" desc nulls first
  `.execute(db);
  return new Map(rows.map(({ nameKey, manufacturerId }) => [nameKey, manufacturerId]));
}

export async function selectNameKeys(db: Database, manufacturerId: string): Promise<string[]> {
  const { rows } = await sql<ListedName>`
    select distinct "nameKey" from ${listedNames} where "manufacturerId" = ${manufacturerId}
  `.execute(db);
  return rows.map(({ nameKey }) => nameKey);
}

/** For a row of `cars`. */
export function isWaitingFor(keys: string[]): Expression<boolean> {
  return isAmong("awaitedKey", keys);
}

export async function selectWaitingOwnerIds(db: Database, keys: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom("cars")
    .select("ownerId")
    .distinct()
    .where(isWaitingFor(keys))
    .execute();
  return rows.map(({ ownerId }) => ownerId);
}

export async function selectWaitingCarIds(
  db: Database,
  ownerId: string,
  keys: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom("cars")
    .select("id")
    .where(isWaitingFor(keys))
    .where("ownerId", "=", ownerId)
    .execute();
  return rows.map(({ id }) => id);
}
