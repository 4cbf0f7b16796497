import { z } from "zod";
import { MAX_BADGE_COUNT, pageOf, pageQuery } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { textSchema } from "../core/text";
import { photoSchema } from "./media";
import { userSummarySchema } from "./profile";

export const MAX_REPORTS_PER_DAY = 100;

const targetTypeSchema = z.enum(["car", "comment", "thread", "reply", "user", "message"]);
export type ReportTargetType = z.output<typeof targetTypeSchema>;

export const newReportSchema = z.strictObject({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: textSchema("Reason", 1, 1000),
});
export type NewReport = z.output<typeof newReportSchema>;
export type ReportTarget = Omit<NewReport, "reason">;

const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  ...newReportSchema.shape,
  status: z.enum(["open", "actioned", "dismissed"]),
  createdAt: timestampSchema,
});
export type Report = z.output<typeof reportSchema>;

const reportCopySchema = z.object({
  title: z.string().nullable(),
  text: z.string().nullable(),
  photos: z.array(photoSchema),
});
export type ReportCopy = z.output<typeof reportCopySchema>;

/** The oldest open report on a target, with all that a moderator needs to judge it. */
const reportGroupSchema = reportSchema.extend({
  author: userSummarySchema,
  copies: z.array(reportCopySchema).describe("Each version that was reported, oldest first."),
  targetDeleted: z.boolean(),
  parentTitle: z.string().nullable().describe("A comment's car, or a reply's thread."),
  earlierMessages: z.array(z.object({ handle: z.string(), text: z.string() })),
  reportCount: z.int(),
  reports: z
    .array(z.object({ id: idSchema, reporterHandle: z.string(), reason: z.string() }))
    .describe("The first 20."),
});
export type ReportGroup = z.output<typeof reportGroupSchema>;

const suspensionSchema = userSummarySchema.extend({ suspendedAt: timestampSchema });
export type Suspension = z.output<typeof suspensionSchema>;

const adminLogEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    "remove",
    "dismiss",
    "lift_suspension",
    "approve_request",
    "reject_request",
    "add_manufacturer",
    "deactivate_manufacturer",
    "reactivate_manufacturer",
    "add_scale",
    "promote",
  ]),
  adminHandle: z.string().nullable().describe("Null for the operator, or a deleted account."),
  userHandle: z.string().nullable().describe("Whose account, content or request it was."),
  targetType: targetTypeSchema.nullable(),
  name: z.string().nullable().describe("The manufacturer, scale or rejected name."),
  createdAt: timestampSchema,
});
export type AdminLogEntry = z.output<typeof adminLogEntrySchema>;

const queueCountsSchema = z.object({ requests: z.int(), reports: z.int() });
export type QueueCounts = z.output<typeof queueCountsSchema>;

export const moderationRoutes = {
  createReport: {
    method: "POST",
    path: "/reports",
    access: "collector",
    summary: "Report something; a second report while the first is open replaces its reason",
    body: newReportSchema,
    response: reportSchema,
    status: 201,
  },
  getQueueCounts: {
    method: "GET",
    path: "/admin/counts",
    access: "admin",
    summary: `Count the names and targets that wait for a decision, up to ${MAX_BADGE_COUNT} of each`,
    response: queueCountsSchema,
  },
  listReports: {
    method: "GET",
    path: "/admin/reports",
    access: "admin",
    summary: "List open reports, grouped by target, oldest first",
    query: pageQuery,
    response: pageOf(reportGroupSchema),
  },
  removeReported: {
    method: "POST",
    path: "/admin/reports/:id/remove",
    access: "admin",
    summary: "Remove a report's target, or suspend a reported user, and close every report on it",
    params: idParams,
  },
  dismissReport: {
    method: "POST",
    path: "/admin/reports/:id/dismiss",
    access: "admin",
    summary: "Dismiss every open report on a report's target",
    params: idParams,
  },
  listSuspensions: {
    method: "GET",
    path: "/admin/suspensions",
    access: "admin",
    summary: "List suspended collectors, newest first",
    query: pageQuery,
    response: pageOf(suspensionSchema),
  },
  liftSuspension: {
    method: "DELETE",
    path: "/admin/suspensions/:id",
    access: "admin",
    summary: "Lift a collector's suspension",
    params: idParams,
  },
  listAdminLog: {
    method: "GET",
    path: "/admin/log",
    access: "admin",
    summary: "List what admins have done, newest first",
    query: pageQuery,
    response: pageOf(adminLogEntrySchema),
  },
} as const satisfies RouteTable;
