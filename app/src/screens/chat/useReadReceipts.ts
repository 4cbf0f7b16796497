import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Chat } from "../../api/chat";
import { useSocket } from "../../api/socketEvents";
import { useAccount } from "../../services/account";

/** Marks a chat as read whenever it is in front of the user. */
export function useReadReceipts(chat: Chat | undefined): void {
  const { userId } = useAccount();
  const socket = useSocket();
  const isOnTop = useIsFocused();
  const conversationId = chat?.id;
  const seq = chat?.messages.findLast(({ senderId }) => senderId !== userId)?.seq;

  useEffect(() => {
    if (!isOnTop || !conversationId || !seq) return;
    const markRead = (): void => {
      if (focusManager.isFocused()) socket.send({ type: "read", conversationId, seq });
    };
    markRead();
    const subscriptions = [socket.on("connected", markRead), focusManager.subscribe(markRead)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [socket, isOnTop, conversationId, seq]);
}
