import type { Database } from "@shelfpark/server/db/database";
import { sql } from "kysely";

const posted = `cardinality("photoKeys") > 0`;
const counted = `${posted} and owned and quantity > 0 and not removed`;

const COUNTERS = [
  ["users", "carCount", `count(*) from cars where "ownerId" = kept.id and ${counted}`],
  ["users", "listedCarCount", `count(*) from listings where "ownerId" = kept.id`],
  ["users", "unpostedCarCount", `count(*) from cars where "ownerId" = kept.id and not ${posted}`],
  ["users", "followerCount", `count(*) from follows where "followeeId" = kept.id`],
  ["users", "followingCount", `count(*) from follows where "followerId" = kept.id`],
  ["cars", "likeCount", `count(*) from likes where "carId" = kept.id`],
  ["cars", "commentCount", `count(*) from comments where "carId" = kept.id`],
  ["threads", "replyCount", `count(*) from replies where "threadId" = kept.id`],
  ["conversations", "lastSeq", `count(*) from messages where "conversationId" = kept.id`],
  [
    "conversationMembers",
    "unreadCount",
    `count(*) from messages where "conversationId" = kept."conversationId"
      and seq > kept."readSeq" and "senderId" is distinct from kept."userId"`,
  ],
  [
    "collectionTotals",
    "totalValue",
    `coalesce(sum(coalesce("currentValue", "purchasePrice") * quantity), 0) from cars
      where "ownerId" = kept."userId" and currency = kept.currency and ${counted}`,
  ],
];

/** The stored counters and totals that differ from their rows. */
export async function driftedCounters(db: Database) {
  const checks = COUNTERS.map(
    ([table, column, recount]) =>
      `select '${table}.${column}' as name from "${table}" kept where "${column}" <> (select ${recount})`,
  );
  const { rows } = await sql.raw<{ name: string }>(checks.join(" union ")).execute(db);
  return rows.map(({ name }) => name);
}
