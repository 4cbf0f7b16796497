import { carTitle, type CarCard, type Conversation, type Message } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { ConversationRow } from "../../models/chat/conversations";
import type { CarCardRow, MessageRow } from "../../models/chat/messages";
import { signedPhoto } from "../media/photoAccess";
import { toUserSummary } from "../accounts/userViews";

function toCarCard({ make, model, ...card }: CarCardRow): CarCard {
  return { ...card, title: carTitle({ make, model }) };
}

export function toMessage(ctx: Context, row: MessageRow): Message {
  // A deleted account's words stay, but its photos go.
  const imageKey = row.removed || row.senderId === null ? null : row.imageKey;
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    senderId: row.senderId,
    text: row.removed ? null : row.text,
    imageKey,
    image: imageKey === null ? null : signedPhoto(ctx, imageKey),
    car: row.car && !row.removed ? toCarCard(row.car) : null,
    removed: row.removed,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export function toConversation(ctx: Context, memberId: string, row: ConversationRow): Conversation {
  // Across a block or a suspension, only the name that a report needs is left.
  const other =
    row.other?.visible === false
      ? { ...row.other, avatarKey: null, country: null, readSeq: 0 }
      : row.other;
  const lastMessage = row.lastMessage && toMessage(ctx, row.lastMessage);
  return {
    id: row.id,
    memberIds: [memberId, other?.id ?? null],
    title: other?.handle ?? "Deleted user",
    other: other && toUserSummary(ctx, other),
    readOnly: !other?.visible,
    unreadCount: row.unreadCount,
    otherReadSeq: other?.readSeq ?? 0,
    lastMessage,
    lastMessageAt: lastMessage?.createdAt ?? null,
  };
}
