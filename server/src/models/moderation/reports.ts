import type { Report, ReportTarget } from "@shelfpark/contract";
import type { Insertable, Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { ago } from "../../db/expressions";
import type { Tables } from "../../db/tables";

export type ReportRow = Selectable<Tables["reports"]>;

export function findReport(db: Database, id: string): Promise<ReportRow | undefined> {
  return db.selectFrom("reports").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function countReportsOfLastDay(db: Database, reporterId: string): Promise<number> {
  const { count } = await db
    .selectFrom("reports")
    .select(db.fn.countAll<number>().as("count"))
    .where("reporterId", "=", reporterId)
    .where("createdAt", ">", ago("1 day"))
    .executeTakeFirstOrThrow();
  return count;
}

/** The copies of photos that the open reports on a target hold. */
export async function selectHeldPhotoKeys(db: Database, targetId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("reports")
    .select("photoKeys")
    .distinct()
    .where("targetId", "=", targetId)
    .where("status", "=", "open")
    .execute();
  return rows.flatMap(({ photoKeys }) => photoKeys);
}

export function upsertReport(
  db: Database,
  report: Insertable<Tables["reports"]>,
): Promise<ReportRow> {
  return db
    .insertInto("reports")
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(["reporterId", "targetType", "targetId"])
        .where("status", "=", "open")
        .doUpdateSet({ reason: report.reason }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function closeReports(
  tx: Transaction,
  { targetType, targetId }: ReportTarget,
  status: Report["status"],
): Promise<void> {
  await tx
    .updateTable("reports")
    .set({ status })
    .where((eb) => eb.and({ targetType, targetId, status: "open" }))
    .execute();
}
