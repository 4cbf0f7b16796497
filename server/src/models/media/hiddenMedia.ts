import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";

export async function setMediaHidden(
  tx: Transaction,
  keys: string[],
  hidden: boolean,
): Promise<void> {
  await tx.updateTable("media").set({ hidden }).where(isAmong("key", keys)).execute();
}

/**
 * Registers a report's copy of a photo as an unattached upload of the same owner. It so goes with
 * the owner's account, and is swept once no open report holds it. False if the photo is gone.
 */
export async function upsertHiddenCopy(
  db: Database,
  key: string,
  copyKey: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into media (key, "ownerId", purpose, hidden)
    select ${copyKey}, "ownerId", purpose, true from media where key = ${key}
    on conflict (key) do update set "createdAt" = now()
  `.execute(db);
  return numAffectedRows === 1n;
}
