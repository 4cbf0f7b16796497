import type { Insertable } from "kysely";
import type { Database } from "../db/database";
import { ago } from "../db/expressions";
import type { Tables } from "../db/tables";
import type { UserRow } from "./users";

export interface SessionRef {
  userId: string;
  sessionId: string;
}

export type SessionHolder = Pick<UserRow, "role" | "handle" | "suspendedAt"> & {
  /** Null once the sign-in has ended. */
  sessionId: string | null;
};

/** Undefined once the account is deleted. */
export function findSessionHolder(
  db: Database,
  { userId, sessionId }: SessionRef,
): Promise<SessionHolder | undefined> {
  return db
    .selectFrom("users")
    .leftJoin("sessions", (join) => join.on("sessions.id", "=", sessionId))
    .select(["role", "handle", "suspendedAt", "sessions.id as sessionId"])
    .where("users.id", "=", userId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
}

export async function insertSession(
  db: Database,
  session: Insertable<Tables["sessions"]>,
): Promise<void> {
  await db.insertInto("sessions").values(session).execute();
}

/** Takes the current token or, from a client that lost the reply, the one before it. */
export async function rotateToken(
  db: Database,
  sessionId: string,
  presentedHash: string,
  nextHash: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("sessions")
    .set({ tokenHash: nextHash, previousTokenHash: presentedHash, refreshedAt: new Date() })
    .where("id", "=", sessionId)
    .where((eb) => eb.or({ tokenHash: presentedHash, previousTokenHash: presentedHash }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Ends one sign-in or, with no `sessionId`, all of the user's. */
export async function deleteSessions(
  db: Database,
  userId: string,
  sessionId?: string,
): Promise<void> {
  const all = db.deleteFrom("sessions").where("userId", "=", userId);
  await (sessionId ? all.where("id", "=", sessionId) : all).execute();
}

export async function deleteIdleSessions(db: Database): Promise<void> {
  await db.deleteFrom("sessions").where("refreshedAt", "<", ago("1 year")).execute();
}
