import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (
      id uuid primary key default gen_random_uuid(),
      "ownerId" uuid not null references users on delete cascade,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on imports ("ownerId");
  `.execute(db);
}
