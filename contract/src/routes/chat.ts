import { z } from "zod";
import { pageFields, pageOf, pageQuery } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { photoSchema } from "./media";
import { userSummarySchema } from "./profile";

/** A message's place in its conversation: 1, 2, 3 and so on, with no gaps. */
export const messageSeqSchema = z.int32().min(0);

const carCardSchema = z.object({
  id: idSchema,
  title: z.string(),
  photoKey: z.string().nullable(),
  askingPrice: z.string().nullable().describe("Null unless the car is for sale."),
  currency: z.string(),
});
export type CarCard = z.output<typeof carCardSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  seq: messageSeqSchema,
  senderId: idSchema.nullable().describe("Null once the sender's account is deleted."),
  text: z.string().nullable(),
  imageKey: z.string().nullable(),
  image: photoSchema.nullable().describe("Its addresses open for at least an hour."),
  car: carCardSchema.nullable().describe("The car it is about, while the reader may see that."),
  removed: z.boolean().describe("Removed by a moderator, and so without text, image or car."),
  createdAt: timestampSchema,
});
export type Message = z.output<typeof messageSchema>;

const conversationSchema = z.object({
  id: idSchema,
  memberIds: z.tuple([idSchema, idSchema.nullable()]).describe("The caller, then the other."),
  title: z.string().describe('The handle of the other member, or "Deleted user".'),
  other: userSummarySchema.nullable(),
  readOnly: z.boolean().describe("A block stands, or the other member is suspended or deleted."),
  unreadCount: z.int(),
  otherReadSeq: messageSeqSchema.describe("How far the other member has read."),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
});
export type Conversation = z.output<typeof conversationSchema>;

const openConversationSchema = conversationSchema.extend({
  messages: pageOf(messageSchema).describe("The first page of its history."),
});
export type OpenConversation = z.output<typeof openConversationSchema>;

const messagesQuery = z.strictObject({
  ...pageFields,
  after: z.coerce.number<number>().pipe(messageSeqSchema).optional(),
});
export type MessagesQuery = z.output<typeof messagesQuery>;

export const chatRoutes = {
  listConversations: {
    method: "GET",
    path: "/conversations",
    access: "collector",
    summary: "List one's conversations, the most recently active first",
    query: pageQuery,
    response: pageOf(conversationSchema),
  },
  startConversation: {
    method: "POST",
    path: "/conversations",
    access: "collector",
    summary: "Open the one conversation with a collector, making it if there is none",
    body: z.strictObject({ userId: idSchema }),
    response: openConversationSchema,
    status: 201,
  },
  countUnreadMessages: {
    method: "GET",
    path: "/conversations/unread",
    access: "collector",
    summary: "Count one's unread messages in all conversations",
    response: z.object({ count: z.int() }),
  },
  getConversation: {
    method: "GET",
    path: "/conversations/:id",
    access: "collector",
    summary: "Read a conversation with its newest messages",
    params: idParams,
    response: openConversationSchema,
  },
  listMessages: {
    method: "GET",
    path: "/conversations/:id/messages",
    access: "collector",
    summary: "List messages: newest first or, with `after`, those past that seq, oldest first",
    params: idParams,
    query: messagesQuery,
    response: pageOf(messageSchema),
  },
} as const satisfies RouteTable;
