import type { Job } from "../../jobs/job";
import { lockUser } from "../../models/accounts/users";
import {
  selectNameKeys,
  selectWaitingCars,
  selectWaitingOwnerIds,
} from "../../models/catalog/waitingCars";
import { writeCars } from "../cars/carWrites";
import { openCollection } from "../cars/collection";

/** Saves again the cars that wait for a manufacturer, which is what moves them to it. */
export const moveWaitingCarsJob: Job<{ manufacturerId: string }> = {
  name: "moveWaitingCars",
  async run({ db }, { manufacturerId }) {
    const keys = await selectNameKeys(db, manufacturerId);
    for (const ownerId of await selectWaitingOwnerIds(db, keys)) {
      await db.transaction().execute(async (tx) => {
        if (!(await lockUser(tx, ownerId))) return;
        const cars = await selectWaitingCars(tx, ownerId, keys);
        const changes = cars.map((car) => ({ before: car, after: car }));
        if (changes.length > 0) await writeCars(await openCollection(tx, ownerId), changes);
      });
    }
  },
};
