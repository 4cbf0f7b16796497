import { useEffect } from "react";
import { useLiveConversations } from "../../api/conversations";
import { ApiError } from "../../api/errors";
import { uploadPhoto } from "../../api/media";
import { useSocket } from "../../api/socketEvents";
import { wait } from "../../utils/wait";
import { useAccount, type Account } from "../account";
import { keptPhotoName } from "../collection/keptPhotos";
import { keepSendingMessages } from "./outbox";

async function uploadKeptPhoto({ api, storage }: Account, key: string): Promise<string> {
  const photo = await storage.photos.open(keptPhotoName(key));
  if (!photo) throw new ApiError(400, "photo_lost", "The photo is gone from this device.");
  return uploadPhoto(api, "chat", photo.uri).finally(photo.close);
}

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
        uploadPhoto: (key) => uploadKeptPhoto(account, key),
      }),
    [account, socket],
  );
  return null;
}
