import { MAX_ALBUMS, type Album, type AlbumInfo, type Page } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { IdTakenError, NotFoundError, RuleError } from "../../errors";
import {
  deleteAlbumRow,
  insertAlbums,
  selectAlbumCarIds,
  selectAlbums,
  updateAlbumName,
  type AlbumRow,
} from "../../models/cars/albums";
import { updateUser } from "../../models/accounts/users";
import { changeCollection, type OpenCollection } from "./collection";

const DEFAULT_ALBUMS = [
  { kind: "wishlist", name: "Wishlist" },
  { kind: "favorites", name: "Favorites" },
  { kind: "display", name: "Display" },
] as const;

export async function createDefaultAlbums(tx: Transaction, ownerId: string): Promise<void> {
  await insertAlbums(
    tx,
    DEFAULT_ALBUMS.map((album) => ({ ownerId, ...album })),
  );
}

export function toAlbumInfo({ id, ownerId, name, kind, createdAt }: AlbumRow): AlbumInfo {
  return { id, ownerId, name, kind, createdAt: createdAt.toISOString() };
}

function toAlbum(album: AlbumRow, carIds?: Map<string, string[]>): Album {
  return { ...toAlbumInfo(album), carIds: carIds?.get(album.id) ?? [] };
}

function requireAlbum({ albums }: OpenCollection, albumId: string): AlbumRow {
  const album = albums.find(({ id }) => id === albumId);
  if (!album) throw new NotFoundError("album");
  return album;
}

export async function markAlbumsChanged({ tx, owner, revision }: OpenCollection): Promise<void> {
  await updateUser(tx, owner.id, { revision, albumsRevision: revision });
}

export async function listAlbums({ db }: Context, ownerId: string): Promise<Page<Album>> {
  const [albums, carIds] = await Promise.all([
    selectAlbums(db, ownerId),
    selectAlbumCarIds(db, ownerId),
  ]);
  return { items: albums.map((album) => toAlbum(album, carIds)), nextCursor: null };
}

export function createAlbum(
  { db }: Context,
  ownerId: string,
  input: { id?: string; name: string },
): Promise<Album> {
  return changeCollection(db, ownerId, async (collection) => {
    const { tx, albums } = collection;
    const sentBefore = albums.find(({ id }) => id === input.id);
    if (sentBefore) return toAlbum(sentBefore, await selectAlbumCarIds(tx, ownerId));
    if (albums.length >= MAX_ALBUMS) {
      throw new RuleError("too_many_albums", `You can have up to ${MAX_ALBUMS} albums.`);
    }

    const [album] = await insertAlbums(tx, [{ ...input, ownerId, kind: "custom" }]);
    if (!album) throw new IdTakenError("album");
    await markAlbumsChanged(collection);
    return toAlbum(album);
  });
}

export function renameAlbum(
  { db }: Context,
  ownerId: string,
  albumId: string,
  name: string,
): Promise<Album> {
  return changeCollection(db, ownerId, async (collection) => {
    const album = requireAlbum(collection, albumId);
    await updateAlbumName(collection.tx, albumId, name);
    await markAlbumsChanged(collection);
    return toAlbum({ ...album, name }, await selectAlbumCarIds(collection.tx, ownerId));
  });
}

export function deleteAlbum({ db }: Context, ownerId: string, albumId: string): Promise<void> {
  return changeCollection(db, ownerId, async (collection) => {
    const album = requireAlbum(collection, albumId);
    if (album.kind !== "custom") {
      throw new RuleError("default_album", "This album can be renamed, but not deleted.");
    }
    await deleteAlbumRow(collection.tx, album, collection.revision);
    await markAlbumsChanged(collection);
  });
}
