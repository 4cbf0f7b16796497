import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table "manufacturerRequests" (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "userId" uuid not null references users on delete cascade,
      name text not null check (char_length(name) between 1 and 60),
      "nameKey" text not null,
      status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
      "manufacturerId" uuid references manufacturers,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on "manufacturerRequests" ("userId", seq);
  `.execute(db);
}
