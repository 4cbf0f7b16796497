import { foldText, nameKey, type NewManufacturer } from "@shelfpark/contract";
import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import type { ManufacturerRow, ScaleRow } from "./catalog";

const CATALOG_LOCK = sql`hashtext('shelfpark.catalog')`;

/** Taken to change what is listed. Its holder locks no user, as those who wait for it have. */
export async function lockCatalog(tx: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(${CATALOG_LOCK})`.execute(tx);
}

/** Keeps an approval from slipping in between looking a name up and saving what waits for it. */
export async function holdCatalog(tx: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${CATALOG_LOCK})`.execute(tx);
}

/** Undefined if the name is taken. */
export function insertManufacturer(
  tx: Transaction,
  { name, country }: NewManufacturer,
): Promise<ManufacturerRow | undefined> {
  return tx
    .insertInto("manufacturers")
    .values({ name, country, nameKey: nameKey(name), sortKey: foldText(name) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateManufacturerActive(
  tx: Transaction,
  name: string,
  active: boolean,
): Promise<ManufacturerRow> {
  return tx
    .updateTable("manufacturers")
    .set({ active })
    .where("nameKey", "=", nameKey(name))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Undefined if the scale is listed already. */
export function insertScale(tx: Transaction, ratio: number): Promise<ScaleRow | undefined> {
  return tx
    .insertInto("scales")
    .values({ ratio })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}
