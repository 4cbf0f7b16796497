import { foldText, MAX_ALBUMS } from "@shelfpark/contract";
import type { AlbumRow } from "../../models/cars/albums";
import { forEachPaced } from "./pacing";
import type { SheetReading } from "./readSheet";

/** Our own export spells an album exactly, so two whose names differ only in case stay two. */
export function albumKey(name: string, { isOwn }: Pick<SheetReading, "isOwn">): string {
  return isOwn ? name : foldText(name);
}

/** The albums that the new rows need. A row that would pass the limit becomes a problem. */
export async function planAlbums(sheet: SheetReading, albums: AlbumRow[]): Promise<string[]> {
  const known = new Set(albums.map(({ name }) => albumKey(name, sheet)));
  const added: string[] = [];
  const filed = sheet.rows.filter(({ outcome, car }) => outcome === "new" && car.albums[0]);
  await forEachPaced(filed, (row) => {
    const named = new Map(row.car.albums.map((name) => [albumKey(name, sheet), name]));
    const missing = [...named].filter(([key]) => !known.has(key));
    if (albums.length + added.length + missing.length > MAX_ALBUMS) {
      row.outcome = "problem";
      row.problems.push(`It needs a new album, and you can have up to ${MAX_ALBUMS}.`);
      return;
    }
    for (const [key, name] of missing) {
      known.add(key);
      added.push(name);
    }
  });
  return added;
}
