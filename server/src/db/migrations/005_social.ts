import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table blocks (
      "blockerId" uuid not null references users on delete cascade,
      "blockedId" uuid not null references users on delete cascade,
      seq bigint generated always as identity,
      primary key ("blockerId", "blockedId"),
      check ("blockerId" <> "blockedId")
    );
    create index on blocks ("blockedId", "blockerId");
    create index on blocks ("blockerId", seq);

    create table follows (
      "followerId" uuid not null references users,
      "followeeId" uuid not null references users,
      seq bigint generated always as identity,
      "createdAt" timestamptz(3) not null default now(),
      primary key ("followerId", "followeeId"),
      check ("followerId" <> "followeeId")
    );
    create index on follows ("followerId", seq);
    create index on follows ("followeeId", seq);

    create table likes (
      "userId" uuid not null references users,
      "carId" uuid not null references cars on delete cascade,
      "createdAt" timestamptz(3) not null default now(),
      primary key ("userId", "carId")
    );
    create index on likes ("carId");
    create index on likes ("createdAt", "carId");

    create table comments (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "carId" uuid not null references cars on delete cascade,
      "authorId" uuid not null references users,
      text text not null check (char_length(text) between 1 and 500),
      removed boolean not null default false,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on comments ("carId", seq);
    create index on comments ("authorId", seq);

    -- The ids of comments, threads and replies, so that a late resend brings none of them back.
    create table "deletedPosts" (
      id uuid primary key,
      "deletedAt" timestamptz(3) not null default now()
    );

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "userId" uuid not null references users on delete cascade,
      type text not null
        check (type in ('like', 'comment', 'follow', 'message', 'reply', 'wishlist')),
      "actorId" uuid not null references users on delete cascade,
      "targetId" uuid not null,
      "commentId" uuid,
      read boolean not null default false,
      "createdAt" timestamptz(3) not null default now()
    );
    create index on notifications ("userId", seq);
    create index on notifications ("userId", seq) where not read;
    create index on notifications ("commentId") where "commentId" is not null;
    create index on notifications ("actorId");
    -- Some kinds are sent once for good, and a message once until it is read.
    create unique index notifications_once on notifications ("userId", type, "actorId", "targetId")
      where type in ('like', 'follow', 'wishlist') or (type = 'message' and not read);

    -- All of a user's notifications up to this one are read, whatever their own rows say.
    create table "notificationMarks" (
      "userId" uuid primary key references users on delete cascade,
      "readSeq" bigint not null
    );
  `.execute(db);
}
