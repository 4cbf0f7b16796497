import { sql } from "kysely";
import type { Database } from "../../db/database";
import type { UserRow } from "../accounts/users";
import { userVisibleTo } from "../visibility";

const handleKey = sql<string>`lower(handle collate "C")`;

/** In the order of their lowercased handles, which `beginning` and `after` are compared with. */
export function selectUsersByHandle(
  db: Database,
  viewerId: string,
  { beginning, after = "", limit }: { beginning: string; after?: string; limit: number },
): Promise<UserRow[]> {
  // A tilde sorts after every character that a handle can have.
  return db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.between(handleKey, beginning, `${beginning}~`))
    .where(handleKey, ">", after)
    .where(userVisibleTo(viewerId, "users"))
    .orderBy(handleKey)
    .limit(limit)
    .execute();
}
