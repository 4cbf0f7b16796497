import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table "jobRunners" (id text primary key, "seenAt" timestamptz(3) not null default now())
  `.execute(db);
}
