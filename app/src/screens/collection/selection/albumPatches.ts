import type { CarFields, CarPatch } from "@shelfpark/contract";

type AlbumPatch = (car: Pick<CarFields, "albumIds">) => CarPatch;

export function intoAlbums(albumIds: string[]): AlbumPatch {
  return (car) => ({ albumIds: [...new Set([...car.albumIds, ...albumIds])] });
}

export function outOfAlbum(albumId: string): AlbumPatch {
  return (car) => ({ albumIds: car.albumIds.filter((id) => id !== albumId) });
}
