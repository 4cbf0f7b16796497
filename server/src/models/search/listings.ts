import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";

/** The table behind Explore and the one behind For Sale, each with the column of `cars` that orders it. */
export const FEED_ORDER = { listings: "cars.postSeq", offers: "cars.offerSeq" } as const;
export type Feed = keyof typeof FEED_ORDER;

export interface Listing {
  carId: string;
  tokens: string[];
}

export async function upsertListings(
  tx: Transaction,
  feed: Feed,
  listings: Listing[],
): Promise<void> {
  if (listings.length === 0) return;
  const carIds = listings.map(({ carId }) => carId);
  await sql`
    insert into ${sql.table(feed)} as kept (seq, "carId", "ownerId", tokens)
    select ${sql.ref(FEED_ORDER[feed])}, cars.id, cars."ownerId", array_to_tsvector(given.tokens)
    from json_to_recordset(${JSON.stringify(listings)}) as given ("carId" uuid, tokens text[])
    join cars on cars.id = given."carId"
    where ${isAmong("cars.id", carIds)}
    on conflict (seq) do update set tokens = excluded.tokens where kept.tokens <> excluded.tokens
  `.execute(tx);
}

export async function deleteListings(tx: Transaction, feed: Feed, carIds: string[]): Promise<void> {
  if (carIds.length === 0) return;
  await tx.deleteFrom(feed).where(isAmong("carId", carIds)).execute();
}

export async function swapOwnerTokens(
  tx: Transaction,
  ownerId: string,
  dropped: string[],
  added: string[],
): Promise<void> {
  for (const feed of Object.keys(FEED_ORDER) as Feed[]) {
    await tx
      .updateTable(feed)
      .set({ tokens: sql`ts_delete(tokens, ${dropped}::text[]) || array_to_tsvector(${added})` })
      .where("ownerId", "=", ownerId)
      .execute();
  }
}
