import type { Transaction } from "../../db/database";
import { addToCarCounter } from "./reactions";

/** Says whether the like is new. */
export async function insertLike(tx: Transaction, userId: string, carId: string): Promise<boolean> {
  const inserted = await tx
    .insertInto("likes")
    .values({ userId, carId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("carId")
    .executeTakeFirst();
  if (inserted) await addToCarCounter(tx, carId, "likeCount", 1);
  return inserted !== undefined;
}

export async function deleteLike(tx: Transaction, userId: string, carId: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom("likes")
    .where("userId", "=", userId)
    .where("carId", "=", carId)
    .executeTakeFirst();
  if (numDeletedRows > 0) await addToCarCounter(tx, carId, "likeCount", -1);
}
