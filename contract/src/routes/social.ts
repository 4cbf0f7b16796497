import { z } from "zod";
import { pageOf, pageQuery } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { textSchema } from "../core/text";
import { userSchema, userSummarySchema } from "./profile";

export const newCommentSchema = z.strictObject({
  id: idSchema.optional(),
  text: textSchema("A comment", 1, 500),
});
export type NewComment = z.output<typeof newCommentSchema>;

const commentSchema = z.object({
  id: idSchema,
  carId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  text: z.string().nullable().describe("Null once a moderator has removed it."),
  removed: z.boolean(),
  createdAt: timestampSchema,
});
export type Comment = z.output<typeof commentSchema>;

export function mayDeleteComment(
  userId: string,
  comment: Pick<Comment, "authorId">,
  carOwnerId: string,
): boolean {
  return userId === comment.authorId || userId === carOwnerId;
}

const collectorProfileSchema = userSchema.extend({
  followed: z.boolean().describe("The caller follows this collector."),
  followsYou: z.boolean(),
});
export type CollectorProfile = z.output<typeof collectorProfileSchema>;

const byId = { access: "collector", params: idParams } as const;
const collectorList = { query: pageQuery, response: pageOf(userSummarySchema) } as const;

export const socialRoutes = {
  likeCar: {
    ...byId,
    method: "PUT",
    path: "/cars/:id/like",
    summary: "Like another collector's car; a repeat changes nothing",
  },
  unlikeCar: { ...byId, method: "DELETE", path: "/cars/:id/like", summary: "Take a like back" },
  listComments: {
    ...byId,
    method: "GET",
    path: "/cars/:id/comments",
    summary: "List a car's comments, newest first",
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  createComment: {
    ...byId,
    method: "POST",
    path: "/cars/:id/comments",
    summary: "Comment on a car; the same id again returns the same comment",
    body: newCommentSchema,
    response: commentSchema,
    status: 201,
  },
  deleteComment: {
    method: "DELETE",
    path: "/cars/:id/comments/:commentId",
    access: "collector",
    summary: "Delete one's own comment, or one on one's own car; a repeat succeeds",
    params: idParams.extend({ commentId: idSchema }),
  },
  getUser: {
    ...byId,
    method: "GET",
    path: "/users/:id",
    summary: "Read a collector's profile",
    response: collectorProfileSchema,
  },
  followUser: {
    ...byId,
    method: "PUT",
    path: "/users/:id/follow",
    summary: "Follow a collector; a repeat changes nothing",
  },
  unfollowUser: { ...byId, method: "DELETE", path: "/users/:id/follow", summary: "Stop following" },
  listFollowers: {
    ...byId,
    ...collectorList,
    method: "GET",
    path: "/users/:id/followers",
    summary: "List a collector's followers, newest first",
  },
  listFollowing: {
    ...byId,
    ...collectorList,
    method: "GET",
    path: "/users/:id/following",
    summary: "List whom a collector follows, newest first",
  },
  blockUser: {
    ...byId,
    method: "PUT",
    path: "/users/:id/block",
    summary: "Block a collector, which hides each from the other and ends their follows",
  },
  unblockUser: { ...byId, method: "DELETE", path: "/users/:id/block", summary: "Lift a block" },
  listBlocks: {
    ...collectorList,
    method: "GET",
    path: "/blocks",
    access: "collector",
    summary: "List the collectors whom one has blocked, newest first",
  },
} as const satisfies RouteTable;
