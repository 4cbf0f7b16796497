import { sql } from "kysely";
import type { Database } from "../../db/database";

interface ChangeRow {
  revision: number;
  id: string;
  deleted: boolean;
}

/** The cars saved or deleted after a position, in the order of their revisions. */
export async function selectChanges(
  db: Database,
  ownerId: string,
  after: { revision: number; id: string },
  limit: number,
): Promise<ChangeRow[]> {
  const next = sql`
    where "ownerId" = ${ownerId} and (revision, id) > (${after.revision}, ${after.id})
    order by revision, id limit ${limit}`;
  const { rows } = await sql<ChangeRow>`
    (select revision, id, false as deleted from cars ${next})
    union all
    (select revision, id, true from "deletedCars" ${next})
    order by revision, id limit ${limit}
  `.execute(db);
  return rows;
}

export async function selectEpoch(db: Database): Promise<string> {
  const { id } = await db.selectFrom("epoch").select("id").executeTakeFirstOrThrow();
  return id;
}
