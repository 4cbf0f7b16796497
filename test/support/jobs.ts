import { setTimeout as sleep } from "node:timers/promises";
import type { Database } from "@shelfpark/server/db/database";
import { sql } from "kysely";

/** Resolves once no run of a job is waiting or under way, and rejects if one has failed. */
export async function jobFinished(db: Database, { name }: { name: string }): Promise<void> {
  const { rows } = await sql<{ error: string | null }>`
    select last_error as error from graphile_worker.jobs where task_identifier = ${name}
  `.execute(db);
  const failed = rows.find(({ error }) => error);
  if (failed) throw new Error(`${name} failed: ${failed.error}`);
  if (rows.length > 0) return sleep(10).then(() => jobFinished(db, { name }));
}
