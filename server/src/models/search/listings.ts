import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";

export interface Listing {
  carId: string;
  tokens: string[];
}

export async function upsertListings(tx: Transaction, listings: Listing[]): Promise<void> {
  if (listings.length === 0) return;
  await sql`
    insert into listings (seq, "carId", "ownerId", tokens)
    select cars."postSeq", cars.id, cars."ownerId", array_to_tsvector(given.tokens)
    from json_to_recordset(${JSON.stringify(listings)}) as given ("carId" uuid, tokens text[])
    join cars on cars.id = given."carId"
    where ${isAmong(
      "cars.id",
      listings.map(({ carId }) => carId),
    )}
    on conflict (seq) do update set tokens = excluded.tokens
    where listings.tokens <> excluded.tokens
  `.execute(tx);
}

export async function deleteListings(tx: Transaction, carIds: string[]): Promise<void> {
  if (carIds.length === 0) return;
  await tx.deleteFrom("listings").where(isAmong("carId", carIds)).execute();
}

export async function swapOwnerTokens(
  tx: Transaction,
  ownerId: string,
  dropped: string[],
  added: string[],
): Promise<void> {
  await tx
    .updateTable("listings")
    .set({ tokens: sql`ts_delete(tokens, ${dropped}::text[]) || array_to_tsvector(${added})` })
    .where("ownerId", "=", ownerId)
    .execute();
}
