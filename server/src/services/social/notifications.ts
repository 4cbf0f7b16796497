import { carTitle, type Notification, type Page, type PageQuery } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { pageNewestFirst } from "../../db/newestFirst";
import {
  countUnread,
  findNotifications,
  selectNotifications,
  type NotificationRow,
} from "../../models/social/notificationReads";
import {
  insertNotifications,
  markAllNotificationsRead,
  markNotificationsRead,
  type NewNotification,
} from "../../models/social/notifications";
import { publicPhoto } from "../media/photoAccess";
import { toUserSummary } from "../accounts/userViews";

export async function notify(
  tx: Transaction,
  userIds: string | string[],
  notification: NewNotification,
): Promise<void> {
  const others = [userIds].flat().filter((id) => id !== notification.actorId);
  if (others.length > 0) await insertNotifications(tx, others, notification);
}

function toNotification(ctx: Context, row: NotificationRow): Notification {
  const isAboutTheActor = row.type === "follow" || row.type === "message";
  const title = row.model ? carTitle({ make: row.make, model: row.model }) : row.threadTitle;
  return {
    id: row.id,
    userId: row.userId,
    type: row.type,
    actorId: row.actorId,
    actor: toUserSummary(ctx, { ...row, id: row.actorId }),
    targetId: row.targetId,
    title,
    thumbUrl: row.photoKey && publicPhoto(ctx, row.photoKey).thumbUrl,
    text: row.text,
    gone: !isAboutTheActor && title === null,
    read: row.read || row.seq <= row.readSeq,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Each of the given notifications, or undefined where its user may no longer see it. */
export async function loadNotifications(
  ctx: Context,
  ids: readonly string[],
): Promise<(Notification | undefined)[]> {
  const rows = await findNotifications(ctx.db, { ids });
  const byId = new Map(rows.map((row) => [row.id, toNotification(ctx, row)]));
  return ids.map((id) => byId.get(id));
}

export function listNotifications(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  return pageNewestFirst(
    query,
    (window) => selectNotifications(ctx.db, userId, window),
    (row) => toNotification(ctx, row),
  );
}

export async function countUnreadNotifications(
  { db }: Context,
  userId: string,
): Promise<{ count: number }> {
  return { count: await countUnread(db, userId) };
}

export function readNotification({ db }: Context, userId: string, id: string): Promise<void> {
  return markNotificationsRead(db, userId, { id });
}

export function readAllNotifications({ db }: Context, userId: string): Promise<void> {
  return markAllNotificationsRead(db, userId);
}
