import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence offer_seq;
    alter table cars add column "offerSeq" bigint;

    -- When these went on sale is unknown, so they keep the order of their posts.
    create table offers as
    select row_number() over (order by listings.seq) as seq, "carId", cars."ownerId", tokens
    from listings join cars on cars.id = "carId" where "forSale";
    update cars set "offerSeq" = offers.seq from offers where cars.id = "carId";
    select setval('offer_seq', max(seq)) from offers;

    alter table offers
      add primary key (seq),
      add unique ("carId"),
      add foreign key ("carId") references cars on delete cascade,
      alter "carId" set not null,
      alter "ownerId" set not null,
      alter tokens set not null;
    create index on offers ("ownerId", seq) include ("carId");
    create index offers_tokens on offers using gin ((seq >> 16), tokens) with (fastupdate = off);
    analyze offers;
  `.execute(db);
}
