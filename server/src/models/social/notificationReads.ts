import { sql, type RawBuilder, type Selectable } from "kysely";
import { countForBadge } from "../../db/badgeCount";
import type { Database } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import { preparedQuery } from "../../db/prepared";
import type { Tables } from "../../db/tables";
import { userOf, type AuthorColumns } from "../accounts/users";
import { carVisibleTo, userVisibleTo, type ViewerId } from "../visibility";

export interface NotificationRow extends Selectable<Tables["notifications"]>, AuthorColumns {
  make: string | null;
  model: string | null;
  threadTitle: string | null;
  photoKey: string | null;
  text: string | null;
  readSeq: number;
}

function readSeqOf(userId: ViewerId): RawBuilder<number> {
  return sql`coalesce((select "readSeq" from "notificationMarks" where "userId" = ${userId}), 0)`;
}

/** Filtered when read, so that an actor or a car that has been hidden since is gone at once. */
function fromVisibleNotifications(userId: ViewerId): RawBuilder<unknown> {
  // The `case` keeps the planner from guessing that no row passes, and then sorting them all.
  return sql`
    from notifications
    cross join lateral ${userOf("actorId")} as actor
    left join cars on cars.id = notifications."targetId"
    left join users as owner on owner.id = cars."ownerId"
    left join threads on threads.id = notifications."targetId" and not threads.removed
    left join comments on comments.id = notifications."commentId" and not comments.removed
    left join replies on replies.id = notifications."commentId" and not replies.removed
    where notifications."userId" = ${userId} and ${userVisibleTo(userId, "actor")}
      and case when cars.id is null then true
        else not cars.removed and ${carVisibleTo(userId)} end`;
}

function visibleNotifications(userId: ViewerId): RawBuilder<unknown> {
  return sql`
    select notifications.*, actor.handle, actor."avatarKey", actor.country,
      coalesce(comments.text, replies.body) as text,
      cars.make, cars.model, cars."photoKeys"[1] as "photoKey", threads.title as "threadTitle",
      ${readSeqOf(userId)} as "readSeq"
    ${fromVisibleNotifications(userId)}`;
}

export async function selectNotifications(
  db: Database,
  userId: string,
  { before, limit }: SeqWindow,
): Promise<NotificationRow[]> {
  const { rows } = await sql<NotificationRow>`
    ${visibleNotifications(userId)} and notifications.seq < ${before}
    order by notifications.seq desc limit ${limit}
  `.execute(db);
  return rows;
}

/** Each as its own user sees it. The limit keeps each a look-up by key, on a site of any size. */
export const findNotifications = preparedQuery(
  (_db, { ids }: { ids: readonly string[] }) => sql<NotificationRow>`
    select found.* from unnest((select ${ids}::uuid[])) as asked, lateral (
      ${visibleNotifications(sql.ref("notifications.userId"))} and notifications.id = asked limit 1
    ) as found
  `,
);

export function countUnread(db: Database, userId: string): Promise<number> {
  return countForBadge(
    db,
    sql`${fromVisibleNotifications(userId)}
      and not notifications.read and notifications.seq > ${readSeqOf(userId)}
      order by notifications.seq desc`,
  );
}
