import { sql, type Selectable } from "kysely";
import type { Database } from "../../db/database";
import type { Tables } from "../../db/tables";
import { userOf } from "../accounts/users";
import { userVisibleTo } from "../visibility";

interface BoardRow extends Selectable<Tables["boards"]> {
  latestTitle: string | null;
  lastActivityAt: Date | null;
}

export async function selectBoards(db: Database, viewerId: string): Promise<BoardRow[]> {
  const { rows } = await sql<BoardRow>`
    select * from boards left join lateral (
      select title as "latestTitle", "lastActivityAt"
      from threads, lateral ${userOf("authorId")} as starter
      where "boardId" = boards.id and title is not null and not removed
        and ${userVisibleTo(viewerId, "starter")}
      order by "lastActivityAt" desc, threads.id desc limit 1
    ) as latest on true
    order by "sortOrder"
  `.execute(db);
  return rows;
}

export async function boardExists(db: Database, id: string): Promise<boolean> {
  return Boolean(
    await db.selectFrom("boards").select("id").where("id", "=", id).executeTakeFirst(),
  );
}
