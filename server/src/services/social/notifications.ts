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
  markAllNotificationsRead,
  markNotificationsRead,
  notificationInsert,
  type NewNotification,
} from "../../models/social/notifications";
import { publish } from "../../realtime/events";
import { publicPhoto } from "../media/photoAccess";
import { toUserSummary } from "../accounts/userViews";

export async function notify(
  tx: Transaction,
  userId: string,
  notification: NewNotification,
): Promise<void> {
  if (userId === notification.actorId) return;
  const [inserted] = (await notificationInsert(userId, notification).execute(tx)).rows;
  if (inserted) await publish(tx, { kind: "notification", userId, notificationId: inserted.id });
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

/** Those of the given notifications that their user may still see, oldest first. */
export async function loadNotifications(
  ctx: Context,
  userId: string,
  ids: string[],
): Promise<Notification[]> {
  const rows = await findNotifications(ctx.db, userId, ids);
  return rows.map((row) => toNotification(ctx, row));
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
