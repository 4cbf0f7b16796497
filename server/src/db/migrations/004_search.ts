import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gin;

    create table listings (
      seq bigint primary key,
      "carId" uuid not null unique references cars on delete cascade,
      "ownerId" uuid not null,
      tokens tsvector not null
    );
    create index on listings ("ownerId", seq);
    create index listings_tokens on listings using gin ((seq >> 16), tokens) with (fastupdate = off);
  `.execute(db);
}
