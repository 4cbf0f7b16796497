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
      "createdAt" timestamptz(3) not null default now(),
      check ((status = 'approved') = ("manufacturerId" is not null))
    );
    create index on "manufacturerRequests" ("userId", seq);
    create index on "manufacturerRequests" ("nameKey", status, seq);
    create index on "manufacturerRequests" ("manufacturerId");
    create index on "manufacturerRequests" (seq) where status = 'pending';
    create unique index on "manufacturerRequests" ("userId", "nameKey") where status = 'pending';

    create table reports (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "reporterId" uuid not null references users on delete cascade,
      "targetType" text not null
        check ("targetType" in ('car', 'comment', 'thread', 'reply', 'user', 'message')),
      "targetId" uuid not null,
      reason text not null check (char_length(reason) between 1 and 1000),
      status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
      "authorId" uuid not null references users on delete cascade,
      title text,
      text text,
      "photoKeys" text[] not null,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on reports ("reporterId", "createdAt");
    create index on reports ("authorId");
    create index on reports (seq) where status = 'open';
    create index on reports ("targetId", "targetType", seq) where status = 'open';
    create unique index on reports ("reporterId", "targetType", "targetId") where status = 'open';

    -- The queues. What a deleted account leaves behind is out of them before it is purged.
    create view "pendingRequests" as
      select request.*, users.handle as "userHandle"
      from "manufacturerRequests" request join users on users.id = request."userId"
      where request.status = 'pending' and users."deletedAt" is null;

    create view "openReports" as
      select reports.*, reporter.handle as "reporterHandle"
      from reports
      join users reporter on reporter.id = reports."reporterId"
      join users author on author.id = reports."authorId"
      where reports.status = 'open' and reporter."deletedAt" is null and author."deletedAt" is null;

    -- An entry only refers to people and their words, so deleting them makes it anonymous.
    create table "adminLog" (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      action text not null,
      "adminId" uuid references users on delete set null,
      "userId" uuid references users on delete set null,
      "reportId" uuid references reports on delete set null,
      "requestId" uuid references "manufacturerRequests" on delete set null,
      "targetType" text,
      "catalogName" text,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on "adminLog" ("adminId");
    create index on "adminLog" ("userId");
    create index on "adminLog" ("reportId");
    create index on "adminLog" ("requestId");

    create index on users ("suspendedAt", id) where "suspendedAt" is not null;
  `.execute(db);
}
