import type { NotificationType } from "@shelfpark/contract";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../../db/database";
import { isAmong } from "../../db/expressions";
import { publishing } from "../../realtime/events";
import { userVisibleTo } from "../visibility";

export interface NewNotification {
  type: NotificationType;
  actorId: string;
  /** The car, thread or conversation; for a follow, the follower. */
  targetId: string;
  /** The comment on a car or a thread that it quotes. */
  commentId?: string;
}

/**
 * For the rows of `users` that meet `isRecipient`. Inserts nothing for a muted kind, across a block,
 * or where it has been sent already.
 */
export function notificationInsert(
  isRecipient: Expression<unknown>,
  { type, actorId, targetId, commentId }: NewNotification,
): RawBuilder<unknown> {
  return sql`
    insert into notifications ("userId", type, "actorId", "targetId", "commentId")
    select id, ${type}, ${actorId}, ${targetId}, ${commentId ?? null} from users
    where ${isRecipient} and ${type} <> all("mutedNotifications")
      and ${userVisibleTo(actorId, "users")}
    on conflict do nothing
    returning id, "userId"`;
}

/** Selected from what `notificationInsert` returns, it tells each recipient's sockets. */
export const notificationAnnouncement = publishing(
  sql`json_build_object('kind', 'notification', 'userId', "userId", 'notificationId', id)`,
);

export async function insertNotifications(
  db: Database,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  await sql`
    with sent as (${notificationInsert(isAmong("id", userIds), notification)})
    select ${notificationAnnouncement} from sent
  `.execute(db);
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

/** Keeps the latest of those that are read, as a lively chat would else bury all other kinds. */
export async function thinMessageNotifications(
  db: Database,
  userId: string,
  conversationId: string,
): Promise<void> {
  await sql`
    with seen as materialized (
      select id, seq from notifications
      where "targetId" = ${conversationId} and "userId" = ${userId} and type = 'message' and read
    )
    delete from notifications where id = any(array(select id from seen order by seq desc offset 1))
  `.execute(db);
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
