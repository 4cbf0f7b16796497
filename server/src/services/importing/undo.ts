import type { Page, PastImport, UndoResult } from "@shelfpark/contract";
import type { Context } from "../../context";
import { NotFoundError } from "../../errors";
import {
  deleteEmptyAlbums,
  findOwnImport,
  markUndone,
  selectImportedCars,
  selectUndoableImports,
} from "../../models/imports";
import { markAlbumsChanged } from "../cars/albums";
import { changeCars } from "../cars/carWrites";
import { changeCollection, type OpenCollection } from "../cars/collection";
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

async function undo(collection: OpenCollection, importId: string): Promise<UndoResult> {
  const { tx, owner } = collection;
  const past = await findOwnImport(tx, owner.id, importId);
  if (!past) throw new NotFoundError("import");

  const cars = await selectImportedCars(tx, importId);
  const untouched = cars.filter((car) => car.untouched).map(({ id }) => id);
  const kept = cars.filter((car) => !car.untouched).map(({ id }) => id);
  await changeCars(collection, untouched, (before) => ({ before }));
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
