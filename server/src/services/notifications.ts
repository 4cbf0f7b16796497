import type { Transaction } from "../db/database";
import { insertNotification, type NewNotification } from "../models/notifications";
import { publish } from "../realtime/events";

export async function notify(
  tx: Transaction,
  userId: string,
  notification: NewNotification,
): Promise<void> {
  if (userId === notification.actorId) return;
  const notificationId = await insertNotification(tx, userId, notification);
  if (notificationId) await publish(tx, { kind: "notification", userId, notificationId });
}
