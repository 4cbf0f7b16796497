import type { ServerFrame } from "@shelfpark/contract";
import DataLoader from "dataloader";
import type { Context } from "../context";
import { toMessage } from "../services/chat/chatViews";
import { getMessage } from "../services/chat/messages";
import { loadNotifications } from "../services/social/notifications";
import type { DueFrame } from "./connection";
import type { Connections } from "./connections";
import type { ServerEvent } from "./events";

type EventOf<Kind> = Extract<ServerEvent, { kind: Kind }>;

/** Turns each event into frames for this process's sockets. Nothing is loaded for absent users. */
export function createDelivery(
  ctx: Context,
  connections: Connections,
): (event: ServerEvent) => void {
  // One commit may notify many users: those cost one query.
  const notifications = new DataLoader((ids: readonly string[]) => loadNotifications(ctx, ids), {
    cache: false,
    maxBatchSize: 100,
  });

  async function notificationFrame(
    event: EventOf<"notification">,
  ): Promise<ServerFrame | undefined> {
    const notification = await notifications.load(event.notificationId);
    return notification && { type: "notification.new", notification };
  }

  async function messageFrame(
    { row, messageId }: EventOf<"message">,
    userId: string,
  ): Promise<ServerFrame | undefined> {
    const message = row ? toMessage(ctx, row) : await getMessage(ctx, userId, messageId);
    return message && { type: "message.new", message };
  }

  function sendTo(userIds: string[], frameFor: (userId: string) => DueFrame): void {
    for (const userId of userIds) {
      let frame: DueFrame | undefined;
      for (const connection of connections.of(userId)) {
        connection.send((frame ??= frameFor(userId)));
      }
    }
  }

  function endAccess({ userId, sessionId }: EventOf<"accessEnded">): void {
    for (const connection of connections.of(userId)) {
      if (!sessionId || sessionId === connection.viewer.sessionId) connection.close("access_ended");
    }
  }

  return (event) => {
    switch (event.kind) {
      case "notification":
        return sendTo([event.userId], () => notificationFrame(event));
      case "message":
        return sendTo(event.userIds, (userId) => messageFrame(event, userId));
      case "frame":
        return sendTo(event.userIds, () => event.frame);
      case "accessEnded":
        return endAccess(event);
    }
  };
}
