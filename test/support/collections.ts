import { randomUUID } from "node:crypto";
import type { NewCar } from "@shelfpark/contract";
import { updateUser } from "@shelfpark/server/models/accounts/users";
import { newCarRecord } from "@shelfpark/server/services/cars/cars";
import { writeCars } from "@shelfpark/server/services/cars/carWrites";
import { changeCollection } from "@shelfpark/server/services/cars/collection";
import type { Site } from "./site";

export async function setPostCount(site: Site, owner: { id: string }, postCount: number) {
  await updateUser(site.db, owner.id, { postCount });
}

/** Many cars with no photo in one write, as an import makes them. Gives their ids. */
export async function addUnpostedCars(
  site: Site,
  owner: { id: string },
  count: number,
  fields: Partial<NewCar> = {},
) {
  const cars = Array.from({ length: count }, (_, n) => ({
    id: randomUUID(),
    model: `Car ${n}`,
    ...fields,
  }));
  await changeCollection(site.db, owner.id, (collection) =>
    writeCars(
      collection,
      cars.map((car) => ({ after: newCarRecord(collection, car) })),
    ),
  );
  return cars.map(({ id }) => id);
}
