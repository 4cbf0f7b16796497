import type { Message, ReadFrame, SendFrame } from "@shelfpark/contract";
import type { Context } from "../../context";
import { violates, type Database } from "../../db/database";
import { ApiError, IdTakenError, NotFoundError } from "../../errors";
import { advanceReadSeq, lockConversation } from "../../models/chat/conversations";
import { findMessage } from "../../models/chat/messages";
import { insertMessage } from "../../models/chat/newMessages";
import { markNotificationsRead, thinMessageNotifications } from "../../models/social/notifications";
import { publish } from "../../realtime/events";
import { toMessage } from "./chatViews";
import { requireConversation } from "./conversations";
import { attachMedia } from "../media/media";

export async function getMessage(
  ctx: Context,
  memberId: string,
  id: string,
): Promise<Message | undefined> {
  const row = await findMessage(ctx.db, memberId, id);
  return row && toMessage(ctx, row);
}

async function store(db: Database, senderId: string, frame: SendFrame): Promise<boolean> {
  const { id, imageKey } = frame;
  try {
    if (!imageKey) return await insertMessage(db, senderId, frame);
    return await db.transaction().execute(async (tx) => {
      const isStored = await insertMessage(tx, senderId, frame);
      if (isStored) await attachMedia(tx, { id, ownerId: senderId, purpose: "chat" }, [imageKey]);
      return isStored;
    });
  } catch (error) {
    // A resend overtook the first copy, which was still waiting for its turn.
    if (violates(error, "messages_pkey")) return false;
    throw error;
  }
}

/** A new message reaches both members as an event. A resend gives back the stored one instead. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  frame: SendFrame,
): Promise<Message | undefined> {
  if (await store(ctx.db, senderId, frame)) return undefined;

  const earlier = await getMessage(ctx, senderId, frame.id);
  if (earlier?.senderId === senderId && earlier.conversationId === frame.conversationId) {
    return earlier;
  }
  const { readOnly } = await requireConversation(ctx, senderId, frame.conversationId);
  throw readOnly
    ? new ApiError(403, "read_only", "You can no longer send messages in this conversation.")
    : new IdTakenError("message");
}

export async function markRead(
  { db }: Context,
  userId: string,
  { conversationId, seq: upTo = Infinity }: ReadFrame,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const conversation = await lockConversation(tx, userId, conversationId);
    if (!conversation) throw new NotFoundError("conversation");

    const seq = Math.min(upTo, conversation.lastSeq);
    const unreadCount = await advanceReadSeq(tx, userId, conversationId, seq);
    if (unreadCount === undefined) return;
    if (unreadCount === 0) {
      await markNotificationsRead(tx, userId, { type: "message", targetId: conversationId });
      await thinMessageNotifications(tx, userId, conversationId);
    }

    const userIds = conversation.other?.visible ? [userId, conversation.other.id] : [userId];
    const frame = { type: "read", conversationId, userId, seq } as const;
    await publish(tx, { kind: "frame", userIds, frame });
  });
}
