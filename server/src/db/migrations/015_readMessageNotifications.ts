import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on notifications ("targetId", "userId") where type = 'message' and read
  `.execute(db);
}
