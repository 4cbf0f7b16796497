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
    create index on listings ("ownerId", seq) include ("carId");
    -- A bucket holds 65,536 posts, as in models/search/carSearch.ts.
    create index listings_tokens on listings using gin ((seq >> 16), tokens) with (fastupdate = off);

    create table wishes (
      "carId" uuid primary key references cars on delete cascade,
      "userId" uuid not null,
      token text collate "C" not null
    );
    create index on wishes (token, "userId");
    create index on wishes ("userId", token);
  `.execute(db);
}
