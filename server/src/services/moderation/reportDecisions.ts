import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { NotFoundError, RuleError } from "../../errors";
import { logAdminAction } from "../../models/moderation/adminLog";
import { findOwnCars } from "../../models/cars/cars";
import { refreshChatHolding } from "../../models/chat/chatChanges";
import { setMediaHidden } from "../../models/media/hiddenMedia";
import { closeReports, findReport, type ReportRow } from "../../models/moderation/reports";
import { markPostRemoved, type PostType } from "../../models/moderation/reportTargets";
import { lockUser, type UserRow } from "../../models/accounts/users";
import { alreadySettled } from "./admins";
import { writeCars } from "../cars/carWrites";
import { openCollection } from "../cars/collection";
import { suspendUser } from "./suspensions";

/** Closes every open report on a report's target. Admins take turns by the author's row lock. */
async function settleReport(
  tx: Transaction,
  adminId: string,
  reportId: string,
  action: "remove" | "dismiss",
): Promise<ReportRow & { author: UserRow }> {
  const seen = await findReport(tx, reportId);
  const author = seen && (await lockUser(tx, seen.authorId));
  if (!author) throw new NotFoundError("report");
  const report = await findReport(tx, reportId);
  if (report?.status !== "open") throw alreadySettled();

  await closeReports(tx, report, action === "remove" ? "actioned" : "dismissed");
  const { targetType } = report;
  await logAdminAction(tx, { action, adminId, userId: author.id, reportId, targetType });
  return { ...report, author };
}

async function removeCar(tx: Transaction, ownerId: string, carId: string): Promise<void> {
  const collection = await openCollection(tx, ownerId);
  const [before] = await findOwnCars(tx, ownerId, [carId]);
  if (!before) return;
  const after = { ...before, removed: true, forSale: false, openToTrades: false };
  await writeCars(collection, [{ before, after }]);
  await setMediaHidden(tx, before.photoKeys, true);
}

async function removePost(tx: Transaction, type: PostType, id: string): Promise<void> {
  await setMediaHidden(tx, await markPostRemoved(tx, type, id), true);
  if (type === "message") await refreshChatHolding(tx, id);
}

export function removeReported({ db }: Context, adminId: string, reportId: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const { targetType, targetId, author } = await settleReport(tx, adminId, reportId, "remove");
    if (targetType === "car") return removeCar(tx, author.id, targetId);
    if (targetType !== "user") return removePost(tx, targetType, targetId);
    if (author.id === adminId) throw new RuleError("own_account", "You can't suspend yourself.");
    return suspendUser(tx, author);
  });
}

export async function dismissReport(
  { db }: Context,
  adminId: string,
  reportId: string,
): Promise<void> {
  await db.transaction().execute((tx) => settleReport(tx, adminId, reportId, "dismiss"));
}
