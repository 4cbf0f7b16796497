import { z } from "zod";
import { MAX_BADGE_COUNT, pageOf, pageQuery } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { NOTIFICATION_TYPES, userSummarySchema } from "./profile";

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  actorId: idSchema,
  actor: userSummarySchema,
  targetId: idSchema.describe("The car, thread or conversation; for a follow, the follower."),
  title: z.string().nullable().describe("The car's name or the thread's title."),
  thumbUrl: z.string().nullable().describe("The car's first photo."),
  text: z.string().nullable().describe("What a comment or a reply said."),
  gone: z.boolean().describe("The car has been deleted, or the thread deleted or removed."),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: "GET",
    path: "/notifications",
    access: "collector",
    summary: "List one's notifications, newest first",
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  countUnreadNotifications: {
    method: "GET",
    path: "/notifications/unread",
    access: "collector",
    summary: `Count one's unread notifications, up to ${MAX_BADGE_COUNT}`,
    response: z.object({ count: z.int() }),
  },
  readNotification: {
    method: "POST",
    path: "/notifications/:id/read",
    access: "collector",
    summary: "Mark a notification as read",
    params: idParams,
  },
  readAllNotifications: {
    method: "POST",
    path: "/notifications/read",
    access: "collector",
    summary: "Mark all of one's notifications as read",
  },
} as const satisfies RouteTable;
