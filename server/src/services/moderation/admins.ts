import {
  emailSchema,
  type AdminLogEntry,
  type Page,
  type PageQuery,
  type QueueCounts,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { pageNewestFirst } from "../../db/newestFirst";
import { ApiError, SetupError } from "../../errors";
import { logAdminAction, selectAdminLog, type AdminLogRow } from "../../models/moderation/adminLog";
import { countRequestedNames } from "../../models/catalog/manufacturerRequests";
import { countReportedTargets } from "../../models/moderation/reportQueue";
import { findUserByEmail, updateUser, type UserRow } from "../../models/accounts/users";

/** What the slower of two admins is told. */
export function alreadySettled(): ApiError {
  return new ApiError(409, "already_settled", "A moderator has already dealt with this.");
}

export async function accountNamedByOperator(db: Database, email: string): Promise<UserRow> {
  const user = await findUserByEmail(db, emailSchema.catch(email).parse(email));
  if (user) return user;
  throw new SetupError(`No account has the address ${email}. Its owner must sign in first.`);
}

/** For the operator's command: no request can set a role. */
export function promoteToAdmin(db: Database, email: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const user = await accountNamedByOperator(tx, email);
    if (user.role === "admin") return;
    await updateUser(tx, user.id, { role: "admin" });
    await logAdminAction(tx, { action: "promote", userId: user.id });
  });
}

export async function getQueueCounts({ db }: Context): Promise<QueueCounts> {
  const [requests, reports] = await Promise.all([
    countRequestedNames(db),
    countReportedTargets(db),
  ]);
  return { requests, reports };
}

function toLogEntry({ seq, createdAt, ...entry }: AdminLogRow): AdminLogEntry {
  return { ...entry, createdAt: createdAt.toISOString() };
}

export function listAdminLog({ db }: Context, query: PageQuery): Promise<Page<AdminLogEntry>> {
  return pageNewestFirst(query, (window) => selectAdminLog(db, window), toLogEntry);
}
