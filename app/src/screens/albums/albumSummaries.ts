import type { AlbumInfo, OwnCar } from "@shelfpark/contract";
import { isOnShelf } from "../collection/shelves";

export interface AlbumSummary extends AlbumInfo {
  carCount: number;
  coverKey?: string;
}

/** Takes the cars newest first: an album's cover is its newest car that has a photo. */
export function albumSummaries(
  albums: readonly AlbumInfo[],
  cars: readonly OwnCar[],
): AlbumSummary[] {
  const summaries = new Map<string, AlbumSummary>(
    albums.map((album) => [album.id, { ...album, carCount: 0 }]),
  );
  for (const car of cars.filter((one) => isOnShelf(one))) {
    for (const id of car.albumIds) {
      const summary = summaries.get(id);
      if (!summary) continue;
      summary.carCount += 1;
      summary.coverKey ??= car.photoKeys[0];
    }
  }
  return [...summaries.values()];
}
