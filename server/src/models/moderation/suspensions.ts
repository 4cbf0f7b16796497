import { sql } from "kysely";
import type { Database } from "../../db/database";
import type { UserRow } from "../accounts/users";

type SuspendedUserRow = UserRow & { suspendedAt: Date };

export function selectSuspendedUsers(
  db: Database,
  before: [suspendedAt: Date, id: string] | undefined,
  limit: number,
): Promise<SuspendedUserRow[]> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("suspendedAt", "is not", null)
    .where("deletedAt", "is", null)
    .where(before ? sql<boolean>`("suspendedAt", id) < (${sql.join(before)})` : sql.lit(true))
    .orderBy("suspendedAt", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .$narrowType<{ suspendedAt: Date }>()
    .execute();
}
