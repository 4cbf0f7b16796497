import type { Database, Transaction } from "../db/database";
import type { SeqWindow } from "../db/newestFirst";
import type { ListedUserRow } from "./follows";
import { inGoodStanding } from "./visibility";

export async function insertBlock(
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await tx
    .insertInto("blocks")
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom("blocks")
    .where((where) => where.and({ blockerId, blockedId }))
    .execute();
}

export function selectBlocked(
  db: Database,
  blockerId: string,
  { before, limit }: SeqWindow,
): Promise<ListedUserRow[]> {
  return db
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blocks.blockedId")
    .select(["id", "handle", "avatarKey", "country", "blocks.seq"])
    .where("blockerId", "=", blockerId)
    .where(inGoodStanding("users"))
    .where("blocks.seq", "<", before)
    .orderBy("blocks.seq", "desc")
    .limit(limit)
    .execute();
}
