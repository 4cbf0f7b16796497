import type { MediaPurpose } from "@shelfpark/contract";
import { sql, type AliasedRawBuilder, type Kysely } from "kysely";
import { inBatches } from "../../db/batches";
import type { Database } from "../../db/database";
import type { Tables } from "../../db/tables";
import { inGoodStanding } from "../visibility";

type Computed = AliasedRawBuilder<unknown, string>;
type AnyRow = Record<string, unknown>;
type ReadRecords = (db: Database, userId: string) => AsyncIterable<AnyRow[]>;

/** The rows of a table whose `owner` column is the user, in the order of an index. */
function records<Table extends keyof Tables, Column extends keyof Tables[Table] & string>(
  table: Table,
  [owner, ...order]: [Column, Column, ...Column[]],
  columns: (Column | Computed)[],
): ReadRecords {
  return async function* (db, userId) {
    const query = (db as unknown as Kysely<Record<string, AnyRow>>)
      .selectFrom(table as string)
      .select([...order, ...columns] as (string | Computed)[])
      .where(sql.ref(owner), "=", userId)
      .$castTo<AnyRow>();
    for await (const rows of inBatches(query, ...order)) yield rows.map(({ seq, ...row }) => row);
  };
}

function unlessRemoved(...columns: string[]): ("removed" | Computed)[] {
  const kept = (column: string): Computed =>
    sql`case when not removed then ${sql.ref(column)} end`.as(column);
  return [...columns.map(kept), "removed"];
}

function handleOf(userIdColumn: string): Computed {
  return sql`(
    select handle from users where id = ${sql.ref(userIdColumn)} and ${inGoodStanding("users")}
  )`.as("handle");
}

const recipient = sql`(
  select handle from conversations join users on users.id in ("firstUserId", "secondUserId")
  where conversations.id = "conversationId" and users.id <> "senderId" and ${inGoodStanding("users")}
)`.as("to");

/**
 * What an account holds beside its profile and cars. Columns are named one by one, so that no
 * secret and nothing of another user's, such as a report's copy, is among them.
 */
export const ACCOUNT_RECORDS: Record<string, ReadRecords> = {
  albums: records("albums", ["ownerId", "seq"], ["id", "name", "kind", "createdAt"]),
  "value-history": records(
    "valueSnapshots",
    ["userId", "date", "currency"],
    ["totalValue", "carCount"],
  ),
  imports: records("imports", ["ownerId", "createdAt", "id"], ["fileName", "created", "undone"]),
  likes: records("likes", ["userId", "carId"], ["createdAt"]),
  comments: records(
    "comments",
    ["authorId", "seq"],
    ["id", "carId", ...unlessRemoved("text"), "createdAt"],
  ),
  following: records(
    "follows",
    ["followerId", "seq"],
    ["followeeId", handleOf("followeeId"), "createdAt"],
  ),
  followers: records(
    "follows",
    ["followeeId", "seq"],
    ["followerId", handleOf("followerId"), "createdAt"],
  ),
  blocks: records("blocks", ["blockerId", "seq"], ["blockedId", handleOf("blockedId")]),
  threads: records(
    "threads",
    ["authorId", "createdAt", "id"],
    ["boardId", ...unlessRemoved("title", "body", "photoKeys")],
  ),
  replies: records(
    "replies",
    ["authorId", "seq"],
    ["id", "threadId", ...unlessRemoved("body", "photoKeys"), "createdAt"],
  ),
  messages: records(
    "messages",
    ["senderId", "conversationId", "seq"],
    ["id", recipient, "carId", ...unlessRemoved("text", "imageKey"), "createdAt"],
  ),
  notifications: records(
    "notifications",
    ["userId", "seq"],
    ["type", "actorId", "targetId", "createdAt"],
  ),
  "manufacturer-requests": records(
    "manufacturerRequests",
    ["userId", "seq"],
    ["name", "status", "createdAt"],
  ),
  reports: records(
    "reports",
    ["reporterId", "createdAt", "id"],
    ["targetType", "targetId", "reason"],
  ),
  subscriptions: records("purchases", ["userId", "id"], ["status", "renewsAt"]),
  devices: records("sessions", ["userId", "seq"], ["deviceName", "createdAt", "refreshedAt"]),
};

/** The avatar and the photos of posts and messages, unless a moderator took them down. */
export function streamOtherPhotos(
  db: Database,
  ownerId: string,
): AsyncIterable<{ key: string; purpose: MediaPurpose }[]> {
  const photos = db
    .selectFrom("media")
    .select(["attachedTo", "key", "purpose"])
    .where("ownerId", "=", ownerId)
    .where("attachedTo", "is not", null)
    .where("purpose", "<>", "car")
    .where("hidden", "=", false);
  return inBatches(photos, "attachedTo", "key");
}
