import type { Notification } from "@shelfpark/contract";
import { noop, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { boardsKey, threadKey } from "../../api/boards";
import { carKey } from "../../api/cars";
import { commentsKey } from "../../api/comments";
import { meKey } from "../../api/me";
import { notificationsKey, useMarkNotificationsRead } from "../../api/notifications";
import { collectorKey } from "../../api/profiles";
import { readAfresh } from "../../api/readAfresh";
import { useSocketEvent } from "../../api/socketEvents";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { useServices, type PushMessage } from "../../services/appServices";
import { startPush } from "../../services/push";
import { openTarget } from "./kinds";

type News = Pick<Notification, "type" | "targetId">;

function outdatedBy({ type, targetId }: News, userId: string): QueryKey[] {
  if (type === "like") return [carKey(targetId)];
  if (type === "comment") return [carKey(targetId), commentsKey(targetId)];
  if (type === "reply") return [boardsKey, threadKey(targetId)];
  return type === "follow" ? [meKey, collectorKey(userId)] : [];
}

/** Keeps the bell, the list and what they tell of up to date, and opens a tapped push. */
export function useIncomingNotifications(): void {
  const { queryClient, userId } = useAccount();
  const { push } = useServices();
  const navigation = useAppNavigation();
  const markRead = useMarkNotificationsRead();

  function refresh(news?: News): void {
    for (const queryKey of [notificationsKey, ...(news ? outdatedBy(news, userId) : [])]) {
      void readAfresh(queryClient, queryKey);
    }
  }

  useSocketEvent("notification.new", ({ notification }) => refresh(notification));
  useSocketEvent("connected", () => refresh());
  // Reading a conversation also reads its notification.
  useSocketEvent("read", (frame) => {
    if (frame.userId === userId) refresh();
  });

  const onPush = useEffectEvent((message: PushMessage) => {
    refresh(message);
    if (!message.opened) return;
    openTarget(navigation, message);
    // Offline it stays unread, which loses nothing.
    markRead(message.id).catch(noop);
  });
  useEffect(() => push && startPush(push, userId, (message) => onPush(message)), [push, userId]);
}
