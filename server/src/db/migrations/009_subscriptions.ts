import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table purchases (
      id text primary key,
      "userId" uuid not null references users on delete cascade,
      proof text not null
    );
    create index on purchases ("userId");
  `.execute(db);
}
