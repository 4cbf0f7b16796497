import type { NotificationType } from "@shelfpark/contract";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../../db/database";
import { userVisibleTo } from "../visibility";

export interface NewNotification {
  type: NotificationType;
  actorId: string;
  /** The car, thread or conversation; for a follow, the follower. */
  targetId: string;
  /** The comment on a car or a thread that it quotes. */
  commentId?: string;
}

/** Inserts nothing for a muted kind, across a block, or where it has been sent already. */
export function notificationInsert(
  userId: string | Expression<string>,
  { type, actorId, targetId, commentId }: NewNotification,
): RawBuilder<{ id: string; userId: string }> {
  return sql`
    insert into notifications ("userId", type, "actorId", "targetId", "commentId")
    select id, ${type}, ${actorId}, ${targetId}, ${commentId ?? null} from users
    where id = ${userId} and ${type} <> all("mutedNotifications")
      and ${userVisibleTo(actorId, "users")}
    on conflict do nothing
    returning id, "userId"`;
}

export async function markNotificationsRead(
  db: Database,
  userId: string,
  matching: { id?: string; type?: NotificationType; targetId?: string },
): Promise<void> {
  await db
    .updateTable("notifications")
    .set({ read: true })
    .where((where) => where.and({ ...matching, userId }))
    // Written as the partial indexes have it: `read is false` would match none of them.
    .where((where) => where.not("read"))
    .execute();
}

/** Moves one mark, so that it costs the same however many are unread. */
export async function markAllNotificationsRead(db: Database, userId: string): Promise<void> {
  await sql`
    insert into "notificationMarks" as marks ("userId", "readSeq")
    select "userId", seq from notifications where "userId" = ${userId} order by seq desc limit 1
    on conflict ("userId") do update set "readSeq" = greatest(marks."readSeq", excluded."readSeq")
  `.execute(db);
  // Until its own row is read, a message's notification holds back that of the next message.
  await markNotificationsRead(db, userId, { type: "message" });
}
