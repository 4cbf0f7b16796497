import {
  MAX_REPORTS_PER_DAY,
  type NewReport,
  type Page,
  type PageQuery,
  type Report,
  type ReportGroup,
} from "@shelfpark/contract";
import { secondsInHour } from "date-fns/constants";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { decodeCursor, seqPosition, toPage } from "../../db/paging";
import { NotFoundError, RuleError, TooManyRequestsError } from "../../errors";
import { selectReportGroups, type ReportGroupRow } from "../../models/moderation/reportQueue";
import {
  countReportsOfLastDay,
  upsertReport,
  type ReportRow,
} from "../../models/moderation/reports";
import { findReportable } from "../../models/moderation/reportTargets";
import { signedPhoto } from "../media/photoAccess";
import { lockAccount } from "../accounts/profile";
import { copyReportedPhotos } from "./reportPhotos";
import { toUserSummary } from "../accounts/userViews";

function toReport(report: ReportRow): Report {
  const { id, reporterId, targetType, targetId, reason, status } = report;
  const createdAt = report.createdAt.toISOString();
  return { id, reporterId, targetType, targetId, reason, status, createdAt };
}

function toReportGroup(ctx: Context, group: ReportGroupRow): ReportGroup {
  return {
    ...toReport(group),
    author: toUserSummary(ctx, group.author),
    copies: group.copies.map(({ photoKeys, ...words }) => ({
      ...words,
      photos: photoKeys.map((key) => signedPhoto(ctx, key)),
    })),
    targetDeleted: group.targetDeleted,
    parentTitle: group.parentTitle,
    earlierMessages: group.earlierMessages,
    reportCount: group.reportCount,
    reports: group.reports,
  };
}

async function checkDailyLimit(db: Database, reporterId: string): Promise<void> {
  if ((await countReportsOfLastDay(db, reporterId)) < MAX_REPORTS_PER_DAY) return;
  const message = `You can send up to ${MAX_REPORTS_PER_DAY} reports a day. Try again tomorrow.`;
  throw new TooManyRequestsError(message, secondsInHour);
}

export async function createReport(
  ctx: Context,
  reporterId: string,
  report: NewReport,
): Promise<Report> {
  // Once before any photo is copied, and again under the lock, for reports sent in parallel.
  await checkDailyLimit(ctx.db, reporterId);
  const content = await findReportable(ctx.db, reporterId, report);
  if (!content) throw new NotFoundError(report.targetType);
  if (content.authorId === reporterId) {
    throw new RuleError("own_content", "You can't report yourself, or what you posted.");
  }
  const photoKeys = await copyReportedPhotos(ctx, report.targetId, content.photoKeys);
  return ctx.db.transaction().execute(async (tx) => {
    await lockAccount(tx, reporterId);
    await checkDailyLimit(tx, reporterId);
    return toReport(await upsertReport(tx, { ...report, ...content, reporterId, photoKeys }));
  });
}

export async function listReports(
  ctx: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportGroup>> {
  const rows = await selectReportGroups(ctx.db, decodeCursor(cursor, seqPosition), limit);
  return toPage(
    rows,
    limit,
    ({ seq }) => seq,
    (row) => toReportGroup(ctx, row),
  );
}
