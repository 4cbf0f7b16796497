import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create domain price as numeric(9, 2) check (value between 0 and 1000000);

    create table albums (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      "ownerId" uuid not null references users on delete cascade,
      name text not null check (char_length(name) between 1 and 60),
      kind text not null check (kind in ('wishlist', 'favorites', 'display', 'custom')),
      "createdAt" timestamptz(3) not null default now()
    );
    create index on albums ("ownerId", seq);
    create unique index on albums ("ownerId", kind) where kind <> 'custom';

    create sequence post_seq;

    create table cars (
      id uuid primary key,
      seq bigint generated always as identity,
      "ownerId" uuid not null references users,
      "photoKeys" text[] not null check (cardinality("photoKeys") <= 6),
      "manufacturerId" uuid references manufacturers,
      "scaleId" uuid references scales,
      make text check (char_length(make) between 1 and 60),
      model text not null check (char_length(model) between 1 and 60),
      year integer check (year >= 1900),
      series text,
      "castingName" text,
      color text,
      condition text not null check (condition in ('mint', 'near_mint', 'good', 'played')),
      packaging text not null check (packaging in ('carded', 'boxed', 'loose')),
      owned boolean not null,
      "currentValue" price,
      currency text not null check (currency ~ '^[A-Z]{3}$'),
      notes text,
      "forSale" boolean not null,
      "askingPrice" price,
      "openToTrades" boolean not null,
      "itemNumber" text,
      "releaseYear" integer check ("releaseYear" >= 1900),
      "chaseKind" text
        check ("chaseKind" in ('treasure_hunt', 'super_treasure_hunt', 'chase', 'limited')),
      variation text,
      quantity integer not null check (quantity between 0 and 9999),
      "purchasePrice" price,
      "purchaseDate" date,
      "storagePlace" text,
      "privateNote" text,
      private boolean not null,
      "albumIds" uuid[] not null,
      "requestedManufacturer" text,
      sales jsonb not null,
      removed boolean not null,
      "likeCount" integer not null default 0 check ("likeCount" >= 0),
      "commentCount" integer not null default 0 check ("commentCount" >= 0),
      "postSeq" bigint,
      listed boolean not null,
      "manufacturerKey" text collate "C",
      "awaitedKey" text,
      "scaleRatio" double precision,
      "makeKey" text collate "C",
      "modelKey" text collate "C" not null,
      revision bigint not null,
      "createdAt" timestamptz(3) not null,
      "updatedAt" timestamptz(3) not null,
      constraint posted_cars_are_whole check (
        cardinality("photoKeys") = 0 or num_nulls("manufacturerId", "scaleId", make, "postSeq") = 0
      ),
      constraint cars_for_sale_are_priced check (
        not "forSale" or (owned and not private and "askingPrice" is not null)
      )
    ) with (fillfactor = 90);
    create index on cars ("ownerId", revision, id);
    create index on cars ("awaitedKey", "ownerId") where "awaitedKey" is not null;

    -- An index for each sort and direction, with the expressions of models/cars/carSorts.ts.
    create index on cars ("ownerId", seq);
    create index on cars ("ownerId", seq) where listed;
    create index on cars ("ownerId", coalesce("manufacturerKey", chr(1114111)), (-seq));
    create index on cars ("ownerId", coalesce("manufacturerKey", ''), seq);
    create index on cars ("ownerId", coalesce("makeKey", chr(1114111)), (-seq));
    create index on cars ("ownerId", coalesce("makeKey", ''), seq);
    create index on cars ("ownerId", coalesce("modelKey", chr(1114111)), (-seq));
    create index on cars ("ownerId", coalesce("modelKey", ''), seq);
    create index on cars ("ownerId", coalesce("scaleRatio", 9999999), (-seq));
    create index on cars ("ownerId", coalesce("scaleRatio", -1), seq);
    create index on cars ("ownerId", coalesce(year, 9999999), (-seq));
    create index on cars ("ownerId", coalesce(year, -1), seq);
    create index on cars ("ownerId", coalesce("currentValue", "purchasePrice", 9999999), (-seq));
    create index on cars ("ownerId", coalesce("currentValue", "purchasePrice", -1), seq);
    create index on cars ("ownerId", coalesce("currentValue", 9999999), (-seq)) where listed;
    create index on cars ("ownerId", coalesce("currentValue", -1), seq) where listed;

    create table "deletedCars" (
      "ownerId" uuid not null references users on delete cascade,
      id uuid not null,
      revision bigint not null,
      primary key ("ownerId", id)
    );
    create index on "deletedCars" ("ownerId", revision, id);

    -- pg_restore computes this anew, which tells devices that revisions have been wound back.
    create materialized view epoch as select gen_random_uuid() as id;

    create table "collectionTotals" (
      "userId" uuid not null references users on delete cascade,
      currency text not null,
      "totalValue" numeric(20, 2) not null,
      "carCount" integer not null,
      primary key ("userId", currency)
    );

    create table "valueSnapshots" (
      "userId" uuid not null references users on delete cascade,
      date date not null,
      currency text not null,
      "totalValue" numeric(20, 2) not null,
      "carCount" integer not null,
      primary key ("userId", date, currency)
    );
  `.execute(db);
}
