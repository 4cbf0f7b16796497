import type { Database, Transaction } from "../../db/database";
import { NotFoundError } from "../../errors";
import { lockVisibleCar, type LockedCar } from "../../models/social/reactions";

/** Changes the likes or comments of a car that the viewer may see, under that car's lock. */
export function reactToCar<Result>(
  db: Database,
  viewerId: string,
  carId: string,
  react: (tx: Transaction, car: LockedCar) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    const car = await lockVisibleCar(tx, viewerId, carId);
    if (!car) throw new NotFoundError("car");
    return react(tx, car);
  });
}
