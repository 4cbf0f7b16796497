import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (
      id uuid primary key default gen_random_uuid(),
      "ownerId" uuid not null references users on delete cascade,
      "fileName" text not null,
      created integer not null,
      "albumIds" uuid[] not null,
      revision bigint not null,
      undone boolean not null default false,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on imports ("ownerId", revision);

    -- "carId" is no foreign key: a row outlives its car, so that a deleted car stays deleted.
    create table "importedRows" (
      "importId" uuid not null references imports on delete cascade,
      "carId" uuid not null,
      key text collate "C" not null,
      manufacturer text,
      "scaleId" uuid,
      fingerprint text not null,
      primary key ("importId", "carId")
    );
    create index on "importedRows" (key);
  `.execute(db);
}
