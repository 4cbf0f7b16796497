import type { AdminLogEntry } from "@shelfpark/contract";
import type { Insertable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import type { Tables } from "../../db/tables";

export type AdminLogRow = Omit<AdminLogEntry, "createdAt"> & { seq: number; createdAt: Date };

export async function logAdminAction(
  tx: Transaction,
  entry: Insertable<Tables["adminLog"]>,
): Promise<void> {
  await tx.insertInto("adminLog").values(entry).execute();
}

export function selectAdminLog(db: Database, { before, limit }: SeqWindow): Promise<AdminLogRow[]> {
  const accounts = db.selectFrom("users").select(["id", "handle"]).where("deletedAt", "is", null);
  const requests = db
    .selectFrom("manufacturerRequests")
    .select(["id", "name"])
    .where("userId", "in", accounts.clearSelect().select("id"));
  return db
    .selectFrom("adminLog as log")
    .leftJoin(accounts.as("admin"), "admin.id", "log.adminId")
    .leftJoin(accounts.as("subject"), "subject.id", "log.userId")
    .leftJoin(requests.as("request"), "request.id", "log.requestId")
    .select(["log.id", "log.seq", "action", "targetType", "log.createdAt"])
    .select(["admin.handle as adminHandle", "subject.handle as userHandle"])
    .select((eb) => eb.fn.coalesce("catalogName", "request.name").as("name"))
    .where("log.seq", "<", before)
    .orderBy("log.seq", "desc")
    .limit(limit)
    .execute();
}
