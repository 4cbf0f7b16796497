import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      "firstUserId" uuid references users on delete set null,
      "secondUserId" uuid references users on delete set null,
      "lastSeq" integer not null default 0,
      unique ("firstUserId", "secondUserId"),
      check ("firstUserId" < "secondUserId")
    ) with (fillfactor = 80);
    create index on conversations ("secondUserId");

    create table "conversationMembers" (
      "conversationId" uuid not null references conversations on delete cascade,
      "userId" uuid not null references users on delete cascade,
      "readSeq" integer not null default 0,
      "unreadCount" integer not null default 0 check ("unreadCount" >= 0),
      "activeAt" timestamptz(3),
      primary key ("conversationId", "userId")
    );
    create index on "conversationMembers" ("userId", "activeAt", "conversationId");
    create index on "conversationMembers" ("userId") where "unreadCount" > 0;

    create table messages (
      id uuid primary key,
      "conversationId" uuid not null references conversations on delete cascade,
      seq integer not null,
      "senderId" uuid references users on delete set null,
      text text check (char_length(text) between 1 and 2000),
      -- Deferred, so that attaching the image is what refuses a bad key, with its reason.
      "imageKey" text references media on delete set null deferrable initially deferred,
      "carId" uuid references cars on delete set null,
      removed boolean not null default false,
      "createdAt" timestamptz(3) not null default now(),
      unique ("conversationId", seq)
    );
    create index on messages ("senderId", "conversationId", seq);
    create index on messages ("imageKey") where "imageKey" is not null;
    create index on messages ("carId") where "carId" is not null;
  `.execute(db);
}
