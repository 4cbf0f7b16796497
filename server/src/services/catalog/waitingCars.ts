import type { Job } from "../../jobs/job";
import { lockUser } from "../../models/accounts/users";
import {
  isWaitingFor,
  selectNameKeys,
  selectWaitingCarIds,
  selectWaitingOwnerIds,
} from "../../models/catalog/waitingCars";
import { keepUndoable } from "../../models/imports";
import { changeCars } from "../cars/carWrites";
import { openCollection } from "../cars/collection";

/** Saves again the cars that wait for a manufacturer, which is what moves them to it. */
export const moveWaitingCarsJob: Job<{ manufacturerId: string }> = {
  name: "moveWaitingCars",
  async run({ db }, { manufacturerId }) {
    const keys = await selectNameKeys(db, manufacturerId);
    for (const ownerId of await selectWaitingOwnerIds(db, keys)) {
      await db.transaction().execute(async (tx) => {
        if (!(await lockUser(tx, ownerId))) return;
        const carIds = await selectWaitingCarIds(tx, ownerId, keys);
        if (carIds.length === 0) return;
        const collection = await openCollection(tx, ownerId);
        await keepUndoable(tx, ownerId, isWaitingFor(keys), collection.revision);
        await changeCars(collection, carIds, (car) => ({ before: car, after: car }));
      });
    }
  },
};
