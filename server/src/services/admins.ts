import {
  emailSchema,
  type AdminLogEntry,
  type Page,
  type PageQuery,
  type QueueCounts,
} from "@shelfpark/contract";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { decodeCursor, seqPosition, toPage } from "../db/paging";
import { ApiError, SetupError } from "../errors";
import { logAdminAction, selectAdminLog, type AdminLogRow } from "../models/adminLog";
import { countRequestedNames } from "../models/manufacturerRequests";
import { countReportedTargets } from "../models/reportQueue";
import { findUserByEmail, updateUser } from "../models/users";

/** What the slower of two admins is told. */
export function alreadySettled(): ApiError {
  return new ApiError(409, "already_settled", "A moderator has already dealt with this.");
}

/** For the operator's command: no request can set a role. */
export function promoteToAdmin(db: Database, email: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const user = await findUserByEmail(tx, emailSchema.catch(email).parse(email));
    if (!user) throw new SetupError(`No account has the address ${email}. Sign in with it first.`);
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

export async function listAdminLog(
  { db }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<AdminLogEntry>> {
  const rows = await selectAdminLog(db, decodeCursor(cursor, seqPosition), limit);
  return toPage(rows, limit, ({ seq }) => seq, toLogEntry);
}
