import type { Database, Transaction } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import type { ListedUserRow } from "./follows";
import { inGoodStanding } from "../visibility";

/** Says whether the block is new. */
export async function insertBlock(
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto("blocks")
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Says whether there was a block. */
export async function deleteBlock(
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom("blocks")
    .where((where) => where.and({ blockerId, blockedId }))
    .executeTakeFirst();
  return numDeletedRows > 0;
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
