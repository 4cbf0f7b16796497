import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import { userOf, type UserSummaryRow } from "../accounts/users";
import { userVisibleTo } from "../visibility";

export type ListedUserRow = UserSummaryRow & {
  seq: number;
};

export interface FollowList {
  userId: string;
  side: "followers" | "following";
}

/** Follows and blocks between two users change under this lock, taken in order of id. */
export async function lockUserPair(tx: Transaction, oneId: string, otherId: string): Promise<void> {
  await sql`
    select from users where id in (${oneId}, ${otherId}) order by id for no key update
  `.execute(tx);
}

async function addToFollowCounters(
  tx: Transaction,
  followerId: string,
  followeeId: string,
  change: 1 | -1,
): Promise<void> {
  await sql`
    update users set
      "followingCount" = "followingCount" + (id = ${followerId})::integer * ${change},
      "followerCount" = "followerCount" + (id = ${followeeId})::integer * ${change}
    where id in (${followerId}, ${followeeId})
  `.execute(tx);
}

/** Says whether the follow is new. */
export async function insertFollow(
  tx: Transaction,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const inserted = await tx
    .insertInto("follows")
    .values({ followerId, followeeId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("seq")
    .executeTakeFirst();
  if (inserted) await addToFollowCounters(tx, followerId, followeeId, 1);
  return inserted !== undefined;
}

export async function deleteFollow(
  tx: Transaction,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom("follows")
    .where((where) => where.and({ followerId, followeeId }))
    .executeTakeFirst();
  if (numDeletedRows > 0) await addToFollowCounters(tx, followerId, followeeId, -1);
}

export async function isFollowing(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const follow = await db
    .selectFrom("follows")
    .select("followerId")
    .where((where) => where.and({ followerId, followeeId }))
    .executeTakeFirst();
  return follow !== undefined;
}

export function selectFollows(
  db: Database,
  viewerId: string,
  { userId, side }: FollowList,
  { before, limit }: SeqWindow,
): Promise<ListedUserRow[]> {
  const isFollowers = side === "followers";
  return db
    .selectFrom("follows")
    .crossJoinLateral(userOf(isFollowers ? "followerId" : "followeeId").as("other"))
    .select(["id", "handle", "avatarKey", "country", "follows.seq"])
    .where(isFollowers ? "followeeId" : "followerId", "=", userId)
    .where(userVisibleTo(viewerId, "other"))
    .where("follows.seq", "<", before)
    .orderBy("follows.seq", "desc")
    .limit(limit)
    .execute();
}
