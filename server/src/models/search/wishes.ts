import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";
import type { Tables } from "../../db/tables";

export type Wish = Tables["wishes"];

export async function insertWishes(tx: Transaction, wishes: Wish[]): Promise<void> {
  if (wishes.length === 0) return;
  await sql`
    insert into wishes select * from json_populate_recordset(null::wishes, ${JSON.stringify(wishes)})
  `.execute(tx);
}

export async function deleteWishes(tx: Transaction, carIds: string[]): Promise<void> {
  if (carIds.length === 0) return;
  await tx.deleteFrom("wishes").where(isAmong("carId", carIds)).execute();
}

/** The ids of users with any of some wishes, in order. */
export async function selectWishers(
  db: Database,
  tokens: string[],
  afterUserId: string | undefined,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select distinct "userId" from unnest(${tokens}::text[]) as wanted, lateral (
      select distinct "userId" from wishes
      where token = wanted ${afterUserId ? sql`and "userId" > ${afterUserId}` : sql``}
      order by "userId" limit ${limit}
    ) as wishers
    order by "userId" limit ${limit}
  `.execute(db);
  return rows.map(({ userId }) => userId);
}
