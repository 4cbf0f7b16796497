import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Tables } from "../../db/tables";

export type PurchaseRow = Tables["purchases"];

/** Gives false, and changes nothing, if the purchase is another account's. */
export async function savePurchase(tx: Transaction, purchase: PurchaseRow): Promise<boolean> {
  const saved = await tx
    .insertInto("purchases")
    .values(purchase)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(purchase).where("purchases.userId", "=", purchase.userId),
    )
    .returning("id")
    .executeTakeFirst();
  return saved !== undefined;
}

/** Leaves a purchase that was claimed or granted again since it was read. */
export async function updateDuePurchase(
  tx: Transaction,
  due: PurchaseRow,
  { status, renewsAt }: Pick<PurchaseRow, "status" | "renewsAt">,
): Promise<void> {
  await tx
    .updateTable("purchases")
    .set({ status, renewsAt })
    .where("id", "=", due.id)
    .where("renewsAt", "=", due.renewsAt)
    .execute();
}

/** Of a user's purchases, the one that gives them most. */
export function findBestPurchase(db: Database, userId: string): Promise<PurchaseRow | undefined> {
  return db
    .selectFrom("purchases")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy(sql`array_position(array['active', 'past_due', 'canceled'], status)`)
    .orderBy("renewsAt", "desc")
    .executeTakeFirst();
}

export function selectDuePurchases(
  db: Database,
  after: PurchaseRow | undefined,
  limit: number,
): Promise<PurchaseRow[]> {
  const due = db
    .selectFrom("purchases")
    .selectAll()
    .where(sql<boolean>`status <> 'canceled' and "renewsAt" <= now()`)
    .orderBy("renewsAt")
    .orderBy("id")
    .limit(limit);
  if (!after) return due.execute();
  return due.where(sql<boolean>`("renewsAt", id) > (${after.renewsAt}, ${after.id})`).execute();
}
