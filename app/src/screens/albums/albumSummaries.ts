import type { AlbumInfo, OwnCar } from "@shelfpark/contract";
import { isOnShelf } from "../collection/shelves";

export const COVER_PHOTOS = 3;

export interface AlbumSummary extends AlbumInfo {
  carCount: number;
  coverKeys: string[];
}

/** Takes the cars newest first: an album's cover shows its newest cars that have a photo. */
export function albumSummaries(
  albums: readonly AlbumInfo[],
  cars: readonly OwnCar[],
): AlbumSummary[] {
  const summaries = new Map<string, AlbumSummary>(
    albums.map((album) => [album.id, { ...album, carCount: 0, coverKeys: [] }]),
  );
  for (const car of cars.filter((one) => isOnShelf(one))) {
    for (const id of car.albumIds) {
      const summary = summaries.get(id);
      if (!summary) continue;
      summary.carCount += 1;
      const [photoKey] = car.photoKeys;
      if (photoKey && summary.coverKeys.length < COVER_PHOTOS) summary.coverKeys.push(photoKey);
    }
  }
  return [...summaries.values()];
}
