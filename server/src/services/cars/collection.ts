import type { Database, Transaction } from "../../db/database";
import type { CarRecord } from "../../db/tables/collections";
import { selectAlbums, type AlbumRow } from "../../models/cars/albums";
import type { CarRow } from "../../models/cars/cars";
import type { UserRow } from "../../models/accounts/users";
import { lockAccount } from "../accounts/profile";

/** A collection whose owner's row is locked, so that its writes commit in order of revision. */
export interface OpenCollection {
  tx: Transaction;
  owner: UserRow;
  albums: AlbumRow[];
  /** What this transaction's writes are stamped with. */
  revision: number;
}

/** A new car has no `before`, and a deleted one no `after`. */
export interface CarChange {
  before?: CarRow;
  after?: CarRecord;
}

export async function openCollection(tx: Transaction, ownerId: string): Promise<OpenCollection> {
  const owner = await lockAccount(tx, ownerId);
  return { tx, owner, albums: await selectAlbums(tx, ownerId), revision: owner.revision + 1 };
}

export function changeCollection<Result>(
  db: Database,
  ownerId: string,
  change: (collection: OpenCollection) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => change(await openCollection(tx, ownerId)));
}

export function wishlistIdOf({ albums }: OpenCollection): string | undefined {
  return albums.find(({ kind }) => kind === "wishlist")?.id;
}
