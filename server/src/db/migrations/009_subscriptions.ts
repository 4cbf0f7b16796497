import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table purchases (
      id text primary key,
      "userId" uuid not null references users on delete cascade,
      proof text,
      status text not null check (status in ('active', 'past_due', 'canceled')),
      "renewsAt" timestamptz(3)
    );
    create index on purchases ("userId");
    create index on purchases ("renewsAt", id) where status <> 'canceled';
  `.execute(db);
}
