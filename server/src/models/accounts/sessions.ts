import { sql, type Insertable, type Selectable } from "kysely";
import type { Database } from "../../db/database";
import { ago } from "../../db/expressions";
import type { SeqWindow } from "../../db/newestFirst";
import { preparedQuery } from "../../db/prepared";
import { sharedLookup } from "../../db/sharedLookup";
import type { Tables } from "../../db/tables";
import type { UserRow } from "./users";

export interface SessionRef {
  userId: string;
  sessionId: string;
}

type SessionHolder = Pick<UserRow, "role" | "handle" | "suspendedAt"> & {
  sessionId: string;
  hasEnded: boolean;
};

// The subqueries hide the lists' length, for which the planner would else plan each call anew.
const holdersQuery = preparedQuery(
  (_db, asked: { userIds: string[]; sessionIds: string[] }) => sql<SessionHolder>`
    select asked."sessionId", role, handle, "suspendedAt",
      (select true from sessions where id = asked."sessionId") is null as "hasEnded"
    from unnest((select ${asked.userIds}::uuid[]), (select ${asked.sessionIds}::uuid[]))
      as asked ("userId", "sessionId")
    join users on users.id = asked."userId" and users."deletedAt" is null
  `,
);

async function selectHolders(
  db: Database,
  asked: SessionRef[],
): Promise<(SessionHolder | undefined)[]> {
  const rows = await holdersQuery(db, {
    userIds: asked.map(({ userId }) => userId),
    sessionIds: asked.map(({ sessionId }) => sessionId),
  });
  const bySession = new Map(rows.map((row) => [row.sessionId, row]));
  return asked.map(({ sessionId }) => bySession.get(sessionId));
}

/** Undefined for an account that is deleted or unknown. */
export const findSessionHolder = sharedLookup(selectHolders);

export function selectSessions(
  db: Database,
  userId: string,
  { before, limit }: SeqWindow,
): Promise<Selectable<Tables["sessions"]>[]> {
  return db
    .selectFrom("sessions")
    .selectAll()
    .where("userId", "=", userId)
    .where("seq", "<", before)
    .orderBy("seq", "desc")
    .limit(limit)
    .execute();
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
