import { sql, type Insertable, type Selectable } from "kysely";
import { countForBadge } from "../../db/badgeCount";
import type { Database, Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";
import type { SeqWindow } from "../../db/newestFirst";
import type { Tables } from "../../db/tables";

export type RequestRow = Selectable<Tables["manufacturerRequests"]>;
export type RequestGroupRow = Selectable<Tables["pendingRequests"]> & { requestCount: number };

export function findRequest(db: Database, id: string): Promise<RequestRow | undefined> {
  return db.selectFrom("manufacturerRequests").selectAll().where("id", "=", id).executeTakeFirst();
}

/** The same user's request for the same name, with the outcome that a new one would have. */
export function findEqualRequest(
  db: Database,
  request: Pick<RequestRow, "userId" | "nameKey" | "status" | "manufacturerId">,
): Promise<RequestRow | undefined> {
  return db
    .selectFrom("manufacturerRequests")
    .selectAll()
    .where((eb) => eb.and(request))
    .executeTakeFirst();
}

export async function countPendingRequests(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom("pendingRequests")
    .select(db.fn.countAll<number>().as("count"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Undefined if the id is taken. */
export function insertRequest(
  tx: Transaction,
  request: Insertable<Tables["manufacturerRequests"]>,
): Promise<RequestRow | undefined> {
  return tx
    .insertInto("manufacturerRequests")
    .values(request)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function selectOwnRequests(
  db: Database,
  userId: string,
  { before, limit }: SeqWindow,
): Promise<RequestRow[]> {
  return db
    .selectFrom("manufacturerRequests")
    .selectAll()
    .where("userId", "=", userId)
    .where("seq", "<", before)
    .orderBy("seq", "desc")
    .limit(limit)
    .execute();
}

const equals = sql`"pendingRequests" equal where equal."nameKey" = oldest."nameKey"`;
const fromQueue = sql`from "pendingRequests" oldest
  where not exists (select from ${equals} and equal.seq < oldest.seq)`;

export async function selectRequestGroups(
  db: Database,
  afterSeq: number | undefined,
  limit: number,
): Promise<RequestGroupRow[]> {
  const { rows } = await sql<RequestGroupRow>`
    select oldest.*, (select count(*) from ${equals}) as "requestCount"
    ${fromQueue} and seq > ${afterSeq ?? 0}
    order by seq limit ${limit + 1}
  `.execute(db);
  return rows;
}

export function countRequestedNames(db: Database): Promise<number> {
  return countForBadge(db, sql`${fromQueue} order by seq`);
}

export async function settleRequests(
  tx: Transaction,
  nameKeys: string[],
  outcome: { status: "rejected" } | { status: "approved"; manufacturerId: string },
): Promise<void> {
  await tx
    .updateTable("manufacturerRequests")
    .set(outcome)
    .where(isAmong("nameKey", nameKeys))
    .where("status", "=", "pending")
    .execute();
}
