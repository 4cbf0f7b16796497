import type { NotificationType } from "@shelfpark/contract";
import { sql } from "kysely";
import type { Database } from "../db/database";
import { userVisibleTo } from "./visibility";

export interface NewNotification {
  type: NotificationType;
  actorId: string;
  /** The car, thread or conversation; for a follow, the follower. */
  targetId: string;
}

/** Inserts nothing for a muted kind, across a block, or where it has been sent already. */
export async function insertNotification(
  db: Database,
  userId: string,
  { type, actorId, targetId }: NewNotification,
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    insert into notifications ("userId", type, "actorId", "targetId")
    select id, ${type}, ${actorId}, ${targetId} from users
    where id = ${userId} and ${type} <> all("mutedNotifications")
      and ${userVisibleTo(actorId, "users")}
    on conflict do nothing
    returning id
  `.execute(db);
  return rows[0]?.id;
}
