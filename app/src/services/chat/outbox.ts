import { routes, type SendFrame } from "@shelfpark/contract";
import { noop } from "@tanstack/react-query";
import type { ChatTarget } from "../../api/chat";
import { ApiError, messageOf, OfflineError } from "../../api/errors";
import type { Socket } from "../../api/socket";
import { withRetries, type RetryParts } from "../collection/retries";
import type { StoredValues } from "../storage/storedValues";

export const OUTBOX = "unsentMessages";
const OFFLINE_PAUSE_MS = 3000;

/** One that was written before its chat had loaded knows only the other member. */
export interface UnsentMessage extends ChatTarget {
  id: string;
  createdAt: string;
  text?: string;
  carId?: string;
  /** A photo kept on the device, which gets its `imageKey` once it is uploaded. */
  photoKey?: string;
  imageKey?: string;
  /** Why it was given up on. It then waits for a tap, and holds up no other. */
  failure?: string;
}

export function isAddressedTo(
  chat: ChatTarget,
  { conversationId, userId }: UnsentMessage,
): boolean {
  return conversationId ? conversationId === chat.conversationId : userId === chat.userId;
}

export interface OutboxParts extends RetryParts {
  socket: Pick<Socket, "isConnected" | "send" | "on">;
  values: Pick<StoredValues, "get" | "update" | "subscribe">;
  uploadPhoto(photoKey: string): Promise<string>;
}

type Replacement = (message: UnsentMessage) => UnsentMessage | [];

export function addUnsent(values: OutboxParts["values"], added: UnsentMessage[]): Promise<void> {
  return values.update<UnsentMessage[]>(OUTBOX, (all = []) => [...all, ...added]);
}

export function replaceUnsent(
  values: OutboxParts["values"],
  id: string,
  by: Replacement,
): Promise<void> {
  return values.update<UnsentMessage[]>(OUTBOX, (all = []) =>
    all.flatMap((message) => (message.id === id ? by(message) : message)),
  );
}

/** Resolves with the acknowledgement or with the end of the line, and rejects with a refusal. */
function transmit(socket: OutboxParts["socket"], frame: SendFrame): Promise<void> {
  const subscriptions: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    if (!socket.isConnected) return resolve();
    subscriptions.push(
      socket.on("disconnected", () => resolve()),
      socket.on("message.new", ({ message }) => message.id === frame.id && resolve()),
      socket.on("error", ({ id, status, error }) => {
        if (id === frame.id) reject(new ApiError(status, error.code, error.message));
      }),
    );
    socket.send(frame);
  }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
}

/**
 * Sends the stored messages one by one, so that none overtakes another. Only its acknowledgement
 * takes a message out of the store. Gives the function that stops.
 */
export function keepSendingMessages(parts: OutboxParts): () => void {
  const { api, socket, values, uploadPhoto, wait } = parts;
  const unsent = (): UnsentMessage[] => (values.get(OUTBOX) as UnsentMessage[] | undefined) ?? [];
  let isSending = false;
  let isStopped = false;

  function replace(id: string, by: Replacement): void {
    if (!unsent().some((message) => message.id === id)) return;
    // If the device is full, the worst that follows is a resend, which the server recognizes.
    replaceUnsent(values, id, by).catch(noop);
  }

  async function conversationOf({ conversationId, userId = "" }: ChatTarget): Promise<string> {
    if (conversationId) return conversationId;
    const body = { userId };
    return (await withRetries(parts, () => api.call(routes.startConversation, { body }))).id;
  }

  async function deliver(next: UnsentMessage): Promise<void> {
    const { id, text, carId, photoKey, imageKey } = next;
    const frame = { id, text, carId, imageKey, conversationId: await conversationOf(next) };
    if (photoKey && !frame.imageKey) {
      frame.imageKey = await withRetries(parts, () => uploadPhoto(photoKey));
      replace(frame.id, (message) => ({ ...message, imageKey: frame.imageKey }));
    }
    await withRetries(parts, () => transmit(socket, { type: "message.send", ...frame }));
  }

  async function sendNext(): Promise<void> {
    const next = unsent().find(({ failure }) => !failure);
    if (!next || isSending || isStopped || !socket.isConnected) return;
    isSending = true;
    try {
      await deliver(next);
    } catch (error) {
      if (error instanceof OfflineError) await wait(OFFLINE_PAUSE_MS);
      // The upload may be swept before a retry, so that starts afresh.
      else replace(next.id, (it) => ({ ...it, imageKey: undefined, failure: messageOf(error) }));
    }
    isSending = false;
    void sendNext();
  }

  const subscriptions = [
    socket.on("message.new", ({ message }) => replace(message.id, () => [])),
    socket.on("connected", sendNext),
    values.subscribe(sendNext),
  ];
  void sendNext();
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
