import { useEffect } from "react";
import { useLiveConversations } from "../../api/conversations";
import { useSocket } from "../../api/socketEvents";
import { wait } from "../../utils/wait";
import { useAccount } from "../account";
import { uploadKeptPhoto } from "../uploadKeptPhoto";
import { keepSendingMessages } from "./outbox";

/** Sends unsent messages and keeps unread counts fresh, whichever screen is open. */
export function ChatUpkeep(): null {
  const account = useAccount();
  const socket = useSocket();
  useLiveConversations();
  useEffect(
    () =>
      keepSendingMessages({
        ...account,
        socket,
        wait,
        uploadPhoto: (key) => uploadKeptPhoto(account, "chat", key),
      }),
    [account, socket],
  );
  return null;
}
