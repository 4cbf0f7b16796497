import { randomUUID } from "node:crypto";
import { routes, type ExportFormat, type OwnCar } from "@shelfpark/contract";
import { newCarRecord } from "@shelfpark/server/services/cars/cars";
import { writeCars } from "@shelfpark/server/services/cars/carWrites";
import { changeCollection } from "@shelfpark/server/services/cars/collection";
import type { ApiClient } from "./client";
import type { Site } from "./site";

export async function exported(who: ApiClient, format: ExportFormat) {
  const response = await who.send(routes.exportCollection, { query: { format } });
  if (!response.ok) throw new Error(`The export was refused: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Cars with no photo in one write, exactly as given, sold ones too. */
export async function storeCars(
  { db }: Site,
  owner: { id: string },
  cars: Partial<Omit<OwnCar, "createdAt">>[],
) {
  await changeCollection(db, owner.id, (collection) =>
    writeCars(
      collection,
      cars.map((car) => ({
        after: { ...newCarRecord(collection, { id: randomUUID(), model: "Car" }), ...car },
      })),
    ),
  );
}
