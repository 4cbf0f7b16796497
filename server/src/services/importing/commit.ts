import { randomUUID } from "node:crypto";
import { unescape } from "node:querystring";
import type { ImportOptions, ImportResult, SheetCar } from "@shelfpark/contract";
import type { Context } from "../../context";
import { batchesOf } from "../../db/batches";
import type { CarRecord } from "../../db/tables/collections";
import { insertAlbums } from "../../models/cars/albums";
import { insertImport, insertImportedRows } from "../../models/imports";
import { markAlbumsChanged } from "../cars/albums";
import { writeCarBatches } from "../cars/carWrites";
import {
  changeCollection,
  wishlistIdOf,
  type CarChange,
  type OpenCollection,
} from "../cars/collection";
import { albumKey } from "./albumNames";
import { readSheetFile } from "./files/readSheetFile";
import { excerpt } from "./lineNotes";
import { inTurn, planImport, type Plan } from "./plan";

async function createAlbums(collection: OpenCollection, names: string[]): Promise<string[]> {
  if (names.length === 0) return [];
  const { tx, owner, albums } = collection;
  const added = await insertAlbums(
    tx,
    names.map((name) => ({ ownerId: owner.id, name, kind: "custom" })),
  );
  albums.push(...added);
  await markAlbumsChanged(collection);
  return added.map(({ id }) => id);
}

function recordMaker(collection: OpenCollection, plan: Plan): (car: SheetCar) => CarRecord {
  const idsByName = new Map(
    collection.albums.toReversed().map(({ name, id }) => [albumKey(name, plan), id]),
  );
  // Our own export names every album of a car, Wishlist included.
  const wishlistId = plan.isOwn ? undefined : wishlistIdOf(collection);
  // A millisecond apart, so that sorting by date keeps the sheet's order.
  let addedAt = Date.now() - plan.newRows.length;

  return (car) => {
    const albumIds = car.albums.map((name) => idsByName.get(albumKey(name, plan)));
    if (!car.owned) albumIds.push(wishlistId);
    return {
      id: randomUUID(),
      photoKeys: [],
      albumIds: [...new Set(albumIds.filter((id) => id !== undefined))],
      removed: false,
      createdAt: new Date(++addedAt),
      ...car,
      sales: car.sales.map((sale) => ({ ...sale, id: randomUUID() })),
    };
  };
}

/** Makes a batch of cars at a time, and notes which row of the sheet each came from. */
async function* newCars(
  collection: OpenCollection,
  plan: Plan,
  importId: string,
): AsyncIterable<CarChange[]> {
  const toRecord = recordMaker(collection, plan);
  for (const batch of batchesOf(plan.newRows)) {
    const added = batch.map(({ car, identity }) => ({ after: toRecord(car), identity }));
    await insertImportedRows(
      collection.tx,
      added.map(({ after, identity }) => ({ importId, carId: after.id, ...identity })),
    );
    yield added;
  }
}

async function carryOut(collection: OpenCollection, plan: Plan, fileName: string): Promise<string> {
  const { tx, owner, revision } = collection;
  const { id: importId } = await insertImport(tx, {
    ownerId: owner.id,
    // A phone sends the name percent-encoded.
    fileName: excerpt(unescape(fileName)),
    created: plan.newRows.length,
    albumIds: await createAlbums(collection, plan.newAlbums),
    revision,
  });
  await writeCarBatches(collection, newCars(collection, plan, importId));
  return importId;
}

export function createImport(
  { db }: Context,
  ownerId: string,
  upload: { name: string; bytes: Buffer },
  options: ImportOptions,
): Promise<ImportResult> {
  return inTurn(async () => {
    const sheets = await readSheetFile(upload.bytes);
    // Planned under the owner's lock, so that a second press sees the rows of the first.
    return changeCollection(db, ownerId, async (collection) => {
      const plan = await planImport(collection.tx, collection, sheets, options);
      const id = await carryOut(collection, plan, upload.name);
      const created = plan.newRows.length;
      return { id, created, skipped: plan.rows.length - created, problems: plan.problems };
    });
  });
}
