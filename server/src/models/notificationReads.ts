import { MAX_UNREAD_NOTIFICATIONS } from "@shelfpark/contract";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Database } from "../db/database";
import { isAmong } from "../db/expressions";
import type { SeqWindow } from "../db/newestFirst";
import type { Tables } from "../db/tables";
import type { UserRow } from "./users";
import { carVisibleTo, userVisibleTo } from "./visibility";

export interface NotificationRow
  extends Selectable<Tables["notifications"]>, Pick<UserRow, "handle" | "avatarKey" | "country"> {
  make: string | null;
  model: string | null;
  threadTitle: string | null;
  photoKey: string | null;
  text: string | null;
  readSeq: number;
}

function readSeqOf(userId: string): RawBuilder<number> {
  return sql`coalesce((select "readSeq" from "notificationMarks" where "userId" = ${userId}), 0)`;
}

/** Filtered when read, so that an actor or a car that has been hidden since is gone at once. */
function fromVisibleNotifications(userId: string): RawBuilder<unknown> {
  return sql`
    from notifications
    join users as actor on actor.id = notifications."actorId"
    left join cars on cars.id = notifications."targetId"
    left join users as owner on owner.id = cars."ownerId"
    left join threads on threads.id = notifications."targetId" and not threads.removed
    left join comments on comments.id = notifications."commentId" and not comments.removed
    where notifications."userId" = ${userId} and ${userVisibleTo(userId, "actor")}
      and (cars.id is not null and (cars.removed or not ${carVisibleTo(userId)})) is not true`;
}

async function selectWhere(
  db: Database,
  userId: string,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<NotificationRow[]> {
  const { rows } = await sql<NotificationRow>`
    select notifications.*, actor.handle, actor."avatarKey", actor.country, comments.text,
      cars.make, cars.model, cars."photoKeys"[1] as "photoKey", threads.title as "threadTitle",
      ${readSeqOf(userId)} as "readSeq"
    ${fromVisibleNotifications(userId)} and ${condition}
    order by notifications.seq desc limit ${limit}
  `.execute(db);
  return rows;
}

export function selectNotifications(
  db: Database,
  userId: string,
  { before, limit }: SeqWindow,
): Promise<NotificationRow[]> {
  return selectWhere(db, userId, sql`notifications.seq < ${before}`, limit);
}

export function findNotifications(
  db: Database,
  userId: string,
  ids: string[],
): Promise<NotificationRow[]> {
  return selectWhere(db, userId, isAmong("notifications.id", ids), ids.length);
}

export async function countUnread(db: Database, userId: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (
      select ${fromVisibleNotifications(userId)}
        and not notifications.read and notifications.seq > ${readSeqOf(userId)}
      order by notifications.seq desc limit ${MAX_UNREAD_NOTIFICATIONS}
    ) as unread
  `.execute(db);
  return rows[0]?.count ?? 0;
}
