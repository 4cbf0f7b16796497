import { z } from "zod";
import { pageFields, pageOf, pageQuery } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { textSchema } from "../core/text";
import { mediaKeySchema, photoSchema } from "./media";
import { userSummarySchema } from "./profile";

export const MAX_BOARD_PHOTOS = 4;

const newPostFields = {
  id: idSchema.optional(),
  photoKeys: z
    .array(mediaKeySchema)
    .max(MAX_BOARD_PHOTOS, `Add up to ${MAX_BOARD_PHOTOS} photos.`)
    .default([]),
};

export const newThreadSchema = z.strictObject({
  ...newPostFields,
  title: textSchema("A title", 3, 120),
  body: textSchema("A message", 1, 4000),
});
export type NewThread = z.output<typeof newThreadSchema>;

export const newReplySchema = z.strictObject({
  ...newPostFields,
  body: textSchema("A reply", 1, 2000),
});
export type NewReply = z.output<typeof newReplySchema>;

const postFields = {
  id: idSchema,
  body: z.string().nullable().describe("Null once it has been removed or deleted."),
  photoKeys: z.array(z.string()),
  photos: z.array(photoSchema),
  removed: z.boolean().describe("Removed by a moderator."),
  createdAt: timestampSchema,
};

const threadSchema = z.object({
  ...postFields,
  boardId: idSchema,
  authorId: idSchema.nullable(),
  author: userSummarySchema.nullable().describe("Null once that account has been deleted."),
  title: z.string().nullable(),
  deleted: z.boolean().describe("Deleted by its author or with their account. The replies stay."),
  replyCount: z.int(),
  lastActivityAt: timestampSchema,
});
export type Thread = z.output<typeof threadSchema>;

/** A closed thread shows nothing of its opening post, and takes no more replies. */
export function isThreadClosed(thread: Pick<Thread, "removed" | "deleted">): boolean {
  return thread.removed || thread.deleted;
}

const replySchema = z.object({
  ...postFields,
  threadId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
});
export type Reply = z.output<typeof replySchema>;

const repliesQuery = z.strictObject({
  ...pageFields,
  order: z.enum(["asc", "desc"]).default("asc"),
});
export type RepliesQuery = z.output<typeof repliesQuery>;
export type ReplyOrder = RepliesQuery["order"];

const boardSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  sortOrder: z.int(),
  latestTitle: z.string().nullable().describe("Of the open thread that was last active."),
  lastActivityAt: timestampSchema.nullable(),
});
export type Board = z.output<typeof boardSchema>;

const byId = { access: "collector", params: idParams } as const;

export const boardRoutes = {
  listBoards: {
    method: "GET",
    path: "/boards",
    access: "collector",
    summary: "List every board",
    response: pageOf(boardSchema),
  },
  listThreads: {
    ...byId,
    method: "GET",
    path: "/boards/:id/threads",
    summary: "List a board's threads, the last active first",
    query: pageQuery,
    response: pageOf(threadSchema),
  },
  createThread: {
    ...byId,
    method: "POST",
    path: "/boards/:id/threads",
    summary: "Start a thread; the same id again returns the same thread",
    body: newThreadSchema,
    response: threadSchema,
    status: 201,
  },
  getThread: {
    ...byId,
    method: "GET",
    path: "/threads/:id",
    summary: "Read a thread's opening post",
    response: threadSchema,
  },
  deleteThread: {
    ...byId,
    method: "DELETE",
    path: "/threads/:id",
    summary: "Delete one's own thread, keeping other people's replies; a repeat succeeds",
  },
  listReplies: {
    ...byId,
    method: "GET",
    path: "/threads/:id/replies",
    summary: "List a thread's replies, from the oldest or from the newest",
    query: repliesQuery,
    response: pageOf(replySchema),
  },
  createReply: {
    ...byId,
    method: "POST",
    path: "/threads/:id/replies",
    summary: "Reply to a thread; the same id again returns the same reply",
    body: newReplySchema,
    response: replySchema,
    status: 201,
  },
  deleteReply: {
    method: "DELETE",
    path: "/threads/:id/replies/:replyId",
    access: "collector",
    summary: "Delete one's own reply; a repeat succeeds",
    params: idParams.extend({ replyId: idSchema }),
  },
} as const satisfies RouteTable;
