import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { selectVisibleCars } from "../cars/carReads";
import type { CarRow } from "../cars/cars";
import { holdUsers } from "../accounts/users";

export type LockedCar = Pick<CarRow, "ownerId">;

/** Holds a car still, so that it can be neither deleted nor counted by anyone else meanwhile. */
export async function lockVisibleCar(
  tx: Transaction,
  viewerId: string,
  carId: string,
): Promise<LockedCar | undefined> {
  await holdUsers(tx, viewerId, sql`(select "ownerId" from cars where id = ${carId})`);
  return selectVisibleCars(tx, viewerId)
    .clearSelect()
    .select("cars.ownerId")
    .where("cars.id", "=", carId)
    .forNoKeyUpdate("cars")
    .executeTakeFirst();
}

export async function addToCarCounter(
  tx: Transaction,
  carId: string,
  counter: "likeCount" | "commentCount",
  change: 1 | -1,
): Promise<void> {
  await tx
    .updateTable("cars")
    .set(counter, (column) => column(counter, "+", change))
    .where("id", "=", carId)
    .execute();
}
