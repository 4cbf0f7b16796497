import type { Generated } from "kysely";

export interface JobTables {
  /** When each runner last showed that it is alive. Its id is what graphile-worker locks jobs with. */
  jobRunners: { id: string; seenAt: Generated<Date> };
}
