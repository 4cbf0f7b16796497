import type { MediaPurpose } from "@shelfpark/contract";
import { sql, type Insertable, type Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { ago, isAmong } from "../../db/expressions";
import type { Tables } from "../../db/tables";

type MediaRow = Selectable<Tables["media"]>;

/** The car, user, message, thread or reply that shows some photos. */
export interface MediaHolder {
  id: string;
  ownerId: string;
  purpose: MediaPurpose;
}

export async function insertMedia(db: Database, media: Insertable<Tables["media"]>): Promise<void> {
  await db.insertInto("media").values(media).execute();
}

/** Without the copies that reports hold, or reporting a collector could stop their uploads. */
export async function countUnattached(db: Database, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom("media")
    .select(db.fn.countAll<number>().as("count"))
    .where("ownerId", "=", ownerId)
    .where("attachedTo", "is", null)
    .where("hidden", "=", false)
    .executeTakeFirstOrThrow();
  return count;
}

/** A deleted account's photos are gone at once, though their rows wait for the purge. */
export function findMedia(db: Database, key: string): Promise<MediaRow | undefined> {
  return db
    .selectFrom("media")
    .innerJoin("users", "users.id", "media.ownerId")
    .selectAll("media")
    .where("key", "=", key)
    .where("users.deletedAt", "is", null)
    .executeTakeFirst();
}

/** Returns how many of the keys were the holder's to take. */
export async function claimMedia(
  tx: Transaction,
  holder: MediaHolder,
  keys: string[],
): Promise<number> {
  const { numUpdatedRows } = await tx
    .updateTable("media")
    .set({ attachedTo: holder.id })
    .where(isAmong("key", keys))
    .where("ownerId", "=", holder.ownerId)
    .where("purpose", "=", holder.purpose)
    .where((eb) => eb("attachedTo", "is", null).or("attachedTo", "=", holder.id))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export function lockMedia(tx: Transaction, key: string): Promise<MediaRow | undefined> {
  return tx.selectFrom("media").selectAll().where("key", "=", key).forUpdate().executeTakeFirst();
}

export async function lockStaleUploads(tx: Transaction, limit: number): Promise<string[]> {
  const rows = await tx
    .selectFrom("media")
    .select("key")
    .where("attachedTo", "is", null)
    .where("createdAt", "<", ago("1 day"))
    // An open report holds its copies of photos as unattached uploads.
    .where(sql<boolean>`key not in (select unnest("photoKeys") from reports where status = 'open')`)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  return rows.map(({ key }) => key);
}

export async function deleteMediaRows(tx: Transaction, keys: string[]): Promise<void> {
  await tx.deleteFrom("media").where(isAmong("key", keys)).execute();
}
