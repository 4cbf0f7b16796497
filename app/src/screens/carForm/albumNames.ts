import type { AlbumInfo } from "@shelfpark/contract";

/** "Favorites, Display", or nothing for a car in no album. */
export function albumNames(
  albums: readonly AlbumInfo[],
  ids: readonly string[],
): string | undefined {
  const names = albums.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return names.join(", ") || undefined;
}
