import { sql, type Insertable, type Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Tables } from "../../db/tables";
import { keepUndoable } from "../imports";

export type AlbumRow = Selectable<Tables["albums"]>;

export function selectAlbums(db: Database, ownerId: string): Promise<AlbumRow[]> {
  return db
    .selectFrom("albums")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .orderBy("seq")
    .execute();
}

/** The cars of each album, newest first. A sold car is in none. */
export async function selectAlbumCarIds(
  db: Database,
  ownerId: string,
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ albumId: string; carIds: string[] }>`
    select "albumId", json_agg(id order by seq desc) as "carIds"
    from cars, unnest("albumIds") as "albumId"
    where "ownerId" = ${ownerId} and quantity > 0
    group by "albumId"
  `.execute(db);
  return new Map(rows.map(({ albumId, carIds }) => [albumId, carIds]));
}

/** Gives those that are new, which one isn't when its id is in use. */
export function insertAlbums(
  tx: Transaction,
  albums: Insertable<Tables["albums"]>[],
): Promise<AlbumRow[]> {
  return tx
    .insertInto("albums")
    .values(albums)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
}

export async function updateAlbumName(tx: Transaction, id: string, name: string): Promise<void> {
  await tx.updateTable("albums").set({ name }).where("id", "=", id).execute();
}

export async function deleteAlbumRow(
  tx: Transaction,
  album: AlbumRow,
  revision: number,
): Promise<void> {
  const isInAlbum = sql<boolean>`${album.id} = any("albumIds")`;
  await keepUndoable(tx, album.ownerId, isInAlbum, revision);
  await tx
    .updateTable("cars")
    .set({ albumIds: sql`array_remove("albumIds", ${album.id})`, revision })
    .where("ownerId", "=", album.ownerId)
    .where(isInAlbum)
    .execute();
  await tx.deleteFrom("albums").where("id", "=", album.id).execute();
}
