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

export interface PhotoCopy {
  key: string;
  copyKey: string;
}

/**
 * Registers a report's copies of photos as unattached uploads of the same owner. They so go with the
 * owner's account, and are swept once no open report holds them. Gives the keys of the copies whose
 * photos still exist.
 */
export async function upsertHiddenCopies(db: Database, copies: PhotoCopy[]): Promise<string[]> {
  const { rows } = await sql<{ key: string }>`
    insert into media (key, "ownerId", purpose, hidden)
    select "copyKey", "ownerId", purpose, true
    from unnest(
      ${copies.map(({ key }) => key)}::text[], ${copies.map(({ copyKey }) => copyKey)}::text[]
    ) as copies (key, "copyKey")
    join media using (key)
    order by "copyKey"
    on conflict (key) do update set "createdAt" = now()
    returning key
  `.execute(db);
  return rows.map(({ key }) => key);
}
