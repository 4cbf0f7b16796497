import { sql } from "kysely";
import type { Context } from "../context";
import type { Database } from "../db/database";

/** Background work. It is retried until it succeeds, so it must be safe to run twice. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron pattern in UTC, for a job that also runs by the clock. */
  schedule?: string;
  /** Also run it whenever a server starts. */
  atStart?: true;
  run(ctx: Context, payload: Payload): Promise<void>;
}

/** Queues a run for each payload. Inside a transaction, they exist only if that commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  ...payloads: Payload[]
): Promise<void> {
  if (payloads.length === 0) return;
  await sql`
    select from json_array_elements(${JSON.stringify(payloads)}) as payload,
      graphile_worker.add_job(${job.name}, payload)
  `.execute(db);
}
