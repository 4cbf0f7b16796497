import { sql } from "kysely";
import type { Database } from "../db/database";

export const EVENT_CHANNEL = "shelfpark_events";

/** Events name rows and don't carry them, as NOTIFY takes less than 8,000 bytes. */
export type ServerEvent =
  | { kind: "notification"; userId: string; notificationId: string }
  /** Closes one sign-in's sockets or, with no `sessionId`, all of the user's. */
  | { kind: "accessEnded"; userId: string; sessionId?: string };

/** Tells every server process. Inside a transaction, the event leaves when that commits. */
export async function publish(db: Database, event: ServerEvent): Promise<void> {
  await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(db);
}
