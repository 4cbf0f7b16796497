import {
  messageSeqSchema,
  PAGE_SIZE,
  type Conversation,
  type Message,
  type MessagesQuery,
  type OpenConversation,
  type Page,
  type PageQuery,
} from "@shelfpark/contract";
import { z } from "zod";
import type { Context } from "../../context";
import { decodeCursor, momentPosition, toPage } from "../../db/paging";
import { NotFoundError, RuleError } from "../../errors";
import {
  ensureConversation,
  findConversation,
  findConversations,
  sumUnreadMessages,
} from "../../models/chat/conversations";
import { findMessages, type MessageRange } from "../../models/chat/messages";
import { toConversation, toMessage } from "./chatViews";
import { requireVisibleUser } from "../accounts/profile";

const TOP_OF_LIST = ["infinity", "00000000-0000-0000-0000-000000000000"] as const;

const messagePosition = z.union([
  z.strictObject({ after: messageSeqSchema }),
  z.strictObject({ before: messageSeqSchema }),
]);

export async function requireConversation(
  ctx: Context,
  memberId: string,
  id: string,
): Promise<Conversation> {
  const row = await findConversation(ctx.db, memberId, id);
  if (!row) throw new NotFoundError("conversation");
  return toConversation(ctx, memberId, row);
}

export async function listConversations(
  ctx: Context,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const [activeAt, id] = decodeCursor(cursor, momentPosition) ?? TOP_OF_LIST;
  return toPage(
    await findConversations(ctx.db, { memberId, activeAt, id, limit: limit + 1 }),
    limit,
    (row) => [row.activeAt?.getTime(), row.id],
    (row) => toConversation(ctx, memberId, row),
  );
}

async function pageOfMessages(
  ctx: Context,
  memberId: string,
  conversationId: string,
  { after, cursor, limit }: MessagesQuery,
): Promise<Page<Message>> {
  const range: MessageRange = decodeCursor(cursor, messagePosition) ?? { after };
  return toPage(
    await findMessages(ctx.db, { memberId, conversationId, limit: limit + 1 }, range),
    limit,
    ({ seq }) => (range.after === undefined ? { before: seq } : { after: seq }),
    (row) => toMessage(ctx, row),
  );
}

export async function listMessages(
  ctx: Context,
  memberId: string,
  conversationId: string,
  query: MessagesQuery,
): Promise<Page<Message>> {
  const page = await pageOfMessages(ctx, memberId, conversationId, query);
  // Only a member's page can hold anything.
  if (page.items.length === 0) await requireConversation(ctx, memberId, conversationId);
  return page;
}

export async function openConversation(
  ctx: Context,
  memberId: string,
  id: string,
): Promise<OpenConversation> {
  const [conversation, messages] = await Promise.all([
    requireConversation(ctx, memberId, id),
    pageOfMessages(ctx, memberId, id, { limit: PAGE_SIZE }),
  ]);
  return { ...conversation, messages };
}

export async function startConversation(
  ctx: Context,
  openerId: string,
  otherId: string,
): Promise<OpenConversation> {
  if (otherId === openerId) throw new RuleError("own_account", "You can't message yourself.");
  await requireVisibleUser(ctx.db, openerId, otherId);
  return openConversation(ctx, openerId, await ensureConversation(ctx.db, openerId, otherId));
}

export async function countUnreadMessages(
  { db }: Context,
  memberId: string,
): Promise<{ count: number }> {
  return { count: await sumUnreadMessages(db, memberId) };
}
