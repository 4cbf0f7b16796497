import { sql } from "kysely";
import type { Database } from "../db/database";
import { ago } from "../db/expressions";

export const HEARTBEAT_MS = 20_000;
const presumedDeadSince = ago("2 minutes");

/**
 * Shows that this runner is alive, and frees the jobs of those that have fallen silent. By itself,
 * graphile-worker leaves a killed process's jobs locked for 4 hours.
 */
export async function heartbeat(db: Database, runnerId: string): Promise<void> {
  await db
    .insertInto("jobRunners")
    .values({ id: runnerId })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ seenAt: sql`now()` }))
    .execute();
  await db.deleteFrom("jobRunners").where("seenAt", "<", presumedDeadSince).execute();
  await sql`
    select from graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_by not in (select id from "jobRunners")
      group by locked_by having max(locked_at) < ${presumedDeadSince}
    ))
  `.execute(db);
}
