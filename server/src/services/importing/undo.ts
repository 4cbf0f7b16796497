import type { Page, PastImport, UndoResult } from "@shelfpark/contract";
import type { Context } from "../../context";
import { NotFoundError } from "../../errors";
import { findOwnCars } from "../../models/cars/cars";
import {
  deleteEmptyAlbums,
  findOwnImport,
  markUndone,
  selectImportedCars,
  selectUndoableImports,
} from "../../models/imports";
import { markAlbumsChanged } from "../cars/albums";
import { writeCarBatches } from "../cars/carWrites";
import { changeCollection, type CarChange, type OpenCollection } from "../cars/collection";
import { batchesOf } from "./batches";
import { inTurn } from "./plan";

const LISTED_IMPORTS = 10;

export async function listImports({ db }: Context, ownerId: string): Promise<Page<PastImport>> {
  const rows = await selectUndoableImports(db, ownerId, LISTED_IMPORTS);
  const items = rows.map(({ id, fileName, created, createdAt }) => ({
    id,
    fileName,
    created,
    createdAt: createdAt.toISOString(),
  }));
  return { items, nextCursor: null };
}

async function* deletionsOf(
  { tx, owner }: OpenCollection,
  carIds: string[],
): AsyncIterable<CarChange[]> {
  for (const ids of batchesOf(carIds)) {
    yield (await findOwnCars(tx, owner.id, ids)).map((before) => ({ before }));
  }
}

async function undo(collection: OpenCollection, importId: string): Promise<UndoResult> {
  const { tx, owner } = collection;
  const past = await findOwnImport(tx, owner.id, importId);
  if (!past) throw new NotFoundError("import");

  const cars = await selectImportedCars(tx, importId);
  const untouched = cars.filter(({ revision }) => revision === past.revision).map(({ id }) => id);
  const kept = cars.filter(({ revision }) => revision !== past.revision).map(({ id }) => id);
  await writeCarBatches(collection, deletionsOf(collection, untouched));
  if ((await deleteEmptyAlbums(tx, past)) > 0) await markAlbumsChanged(collection);
  await markUndone(tx, importId, kept);
  return { removed: untouched.length, kept: kept.length };
}

export function undoImport(
  { db }: Context,
  ownerId: string,
  importId: string,
): Promise<UndoResult> {
  return inTurn(() => changeCollection(db, ownerId, (collection) => undo(collection, importId)));
}
