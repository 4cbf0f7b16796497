import type { ServerFrame } from "@shelfpark/contract";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../db/database";
import type { MessageRow } from "../models/chat/messages";

export const EVENT_CHANNEL = "shelfpark_events";

/** NOTIFY takes less than 8,000 bytes, so an event names a larger row and doesn't carry it. */
export const MAX_CARRIED_BYTES = 7000;

export type ServerEvent =
  | { kind: "notification"; userId: string; notificationId: string }
  /** Has no `row` if that is too large, or shows a car that only one member may see. */
  | { kind: "message"; userIds: string[]; messageId: string; row: MessageRow | null }
  /** A small frame, passed on as it is. */
  | { kind: "frame"; userIds: string[]; frame: ServerFrame }
  /** Closes one sign-in's sockets or, with no `sessionId`, all of the user's. */
  | { kind: "accessEnded"; userId: string; sessionId?: string };

/** For a statement that builds its ServerEvent in SQL. */
export function publishing(eventJson: Expression<unknown>): RawBuilder<unknown> {
  return sql`pg_notify(${EVENT_CHANNEL}, ${eventJson}::text)`;
}

/** Tells every server process. Inside a transaction, the event leaves when that commits. */
export async function publish(db: Database, event: ServerEvent): Promise<void> {
  await sql`select ${publishing(sql.val(JSON.stringify(event)))}`.execute(db);
}
