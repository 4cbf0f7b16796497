import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      handle text check (handle ~ '^[A-Za-z0-9_]{3,20}$'),
      "avatarKey" text,
      country text check (country ~ '^[A-Z]{2}$'),
      role text not null default 'user' check (role in ('user', 'admin')),
      "followerCount" integer not null default 0 check ("followerCount" >= 0),
      "followingCount" integer not null default 0 check ("followingCount" >= 0),
      "carCount" integer not null default 0 check ("carCount" >= 0),
      "listedCarCount" integer not null default 0 check ("listedCarCount" >= 0),
      "unpostedCarCount" integer not null default 0 check ("unpostedCarCount" >= 0),
      "postCount" integer not null default 0,
      "subscriptionStatus" text not null default 'none'
        check ("subscriptionStatus" in ('none', 'active', 'past_due', 'canceled')),
      "subscriptionRenewsAt" timestamptz(3),
      "defaultCurrency" text not null default 'USD',
      "hideValues" boolean not null default false,
      "mutedNotifications" text[] not null default '{}',
      revision bigint not null default 0,
      "albumsRevision" bigint not null default 0,
      "suspendedAt" timestamptz(3),
      "deletedAt" timestamptz(3),
      "createdAt" timestamptz(3) not null default now(),
      check (email is not null or "deletedAt" is not null)
    ) with (fillfactor = 80);
    create unique index users_handle on users (lower(handle collate "C"));
    create index on users ("deletedAt") where "deletedAt" is not null;

    create table "signInCodes" (
      id bigint generated always as identity primary key,
      "emailHash" text not null,
      "clientHash" text not null,
      "codeHash" text not null,
      guesses integer not null default 0,
      used boolean not null default false,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on "signInCodes" ("emailHash", id);
    create index on "signInCodes" ("clientHash", "createdAt");

    create table sessions (
      id uuid primary key,
      seq bigint generated always as identity,
      "userId" uuid not null references users on delete cascade,
      "tokenHash" text not null,
      "previousTokenHash" text,
      "deviceName" text,
      "createdAt" timestamptz(3) not null default now(),
      "refreshedAt" timestamptz(3) not null default now()
    );
    create index on sessions ("userId", seq);

    create table media (
      key text primary key,
      "ownerId" uuid not null references users,
      purpose text not null check (purpose in ('car', 'avatar', 'chat', 'board')),
      "attachedTo" uuid,
      hidden boolean not null default false,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on media ("ownerId", "attachedTo");
    create index on media ("createdAt") where "attachedTo" is null;
  `.execute(db);
}
