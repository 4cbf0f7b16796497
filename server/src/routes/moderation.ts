import { routes } from "@shelfpark/contract";
import { getQueueCounts, listAdminLog } from "../services/moderation/admins";
import { dismissReport, removeReported } from "../services/moderation/reportDecisions";
import { createReport, listReports } from "../services/moderation/reports";
import { liftSuspension, listSuspensions } from "../services/moderation/suspensions";
import { handle, type Handler } from "./handle";

export const moderationHandlers: Handler[] = [
  handle(routes.createReport, (ctx, { viewer, body }) => createReport(ctx, viewer.id, body)),
  handle(routes.getQueueCounts, getQueueCounts),
  handle(routes.listReports, (ctx, { query }) => listReports(ctx, query)),
  handle(routes.removeReported, (ctx, { viewer, params }) =>
    removeReported(ctx, viewer.id, params.id),
  ),
  handle(routes.dismissReport, (ctx, { viewer, params }) =>
    dismissReport(ctx, viewer.id, params.id),
  ),
  handle(routes.listSuspensions, (ctx, { query }) => listSuspensions(ctx, query)),
  handle(routes.liftSuspension, (ctx, { viewer, params }) =>
    liftSuspension(ctx, viewer.id, params.id),
  ),
  handle(routes.listAdminLog, (ctx, { query }) => listAdminLog(ctx, query)),
];
