import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table boards (
      id uuid primary key default gen_random_uuid(),
      name text not null unique,
      "sortOrder" integer not null
    );
    insert into boards (name, "sortOrder")
    values ('General', 1), ('Finds', 2), ('Customs', 3), ('Trading', 4);

    -- A thread whose author has gone keeps other people's replies, with no title or body.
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
      check (num_nulls("authorId", title, body) in (0, 3))
    );
    create index on threads ("boardId", "lastActivityAt", id);
    create index on threads ("authorId");

    create table replies (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "threadId" uuid not null references threads on delete cascade,
      "authorId" uuid not null references users,
      body text not null check (char_length(body) between 1 and 2000),
      "photoKeys" text[] not null default '{}' check (cardinality("photoKeys") <= 4),
      removed boolean not null default false,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on replies ("threadId", seq);
    create index on replies ("authorId");
  `.execute(db);
}
