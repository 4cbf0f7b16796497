import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table boards (
      id uuid primary key default gen_random_uuid(),
      name text not null unique,
      description text not null,
      "sortOrder" integer not null
    );
    insert into boards (name, description, "sortOrder") values
      ('General', 'Questions, news and diecast talk', 1),
      ('Finds', 'Show what you found on the hunt', 2),
      ('Customs', 'Repaints, wheel swaps and builds', 3),
      ('Trading', 'Cars wanted and cars on offer', 4);

    -- A deleted thread keeps other people's replies, with no title or body.
    create table threads (
      id uuid primary key default gen_random_uuid(),
      "boardId" uuid not null references boards,
      "authorId" uuid references users,
      title text check (char_length(title) between 3 and 120),
      body text check (char_length(body) between 1 and 4000),
      "photoKeys" text[] not null default '{}' check (cardinality("photoKeys") <= 4),
      "replyCount" integer not null default 0 check ("replyCount" >= 0),
      removed boolean not null default false,
      "lastActivityAt" timestamptz(3) not null default now(),
      "createdAt" timestamptz(3) not null default now(),
      check (num_nulls("authorId", title, body) = 0 or num_nulls(title, body) = 2)
    );
    create index on threads ("boardId", "lastActivityAt", id);
    create index on threads ("authorId", "createdAt", id);

    create table replies (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "threadId" uuid not null references threads on delete cascade,
      "authorId" uuid not null references users,
      body text not null check (char_length(body) between 1 and 2000),
      "photoKeys" text[] not null default '{}' check (cardinality("photoKeys") <= 4),
      removed boolean not null default false,
      "createdAt" timestamptz(3) not null default clock_timestamp()
    );
    create index on replies ("threadId", seq);
    create index on replies ("authorId", seq);

    create table "rankingRuns" (
      id integer generated always as identity primary key,
      "computedAt" timestamptz(3) not null default now(),
      finished boolean not null default false
    );

    create table rankings (
      run integer not null,
      list text collate "C" not null,
      place integer not null,
      top boolean not null,
      score integer not null,
      "userId" uuid not null references users on delete cascade,
      "carId" uuid references cars on delete cascade,
      primary key ("userId", run, list, place)
    );
    create index on rankings (run, list, place) where top;
    create index on rankings ("carId") where "carId" is not null;
  `.execute(db);
}
