import { MAX_IMPORT_COLUMNS, nameKey } from "@shelfpark/contract";
import { FileError, type SheetRow } from "../files/sheet";
import { fieldsTitled } from "./titles";

interface HeaderFollower {
  /** Whether a row is a header. Any new titles in it are added to the first header. */
  takesAsHeader(row: SheetRow): boolean;
  /** Moves a row's cells from under the latest header to under the first. */
  aligned(row: SheetRow): SheetRow;
}

/** Numbered, since a header can have the same title, or none, above several columns. */
function keysOf(titles: string[]): string[] {
  const counts = new Map<string, number>();
  return titles.map(nameKey).map((key) => {
    const earlier = counts.get(key) ?? 0;
    counts.set(key, earlier + 1);
    return earlier > 0 ? `${key} ${earlier}` : key;
  });
}

/** Lists that were pasted one below the other each bring a header, not always in the same order. */
export function followHeaders(first: SheetRow): HeaderFollower {
  const placeByKey = new Map(keysOf(first.cells).map((key, place) => [key, place]));
  const firstOrder = [...placeByKey.values()].join();
  const isRepeated = (cell: string): boolean => placeByKey.has(nameKey(cell));
  const isTitle = (cell: string): boolean => isRepeated(cell) || fieldsTitled(cell).length > 0;
  let places: number[] | undefined;

  function placeOf(key: string, title = ""): number {
    const place = placeByKey.get(key) ?? first.cells.push(title) - 1;
    if (place >= MAX_IMPORT_COLUMNS) throw new FileError("too_many_columns");
    placeByKey.set(key, place);
    return place;
  }

  return {
    takesAsHeader({ cells }) {
      if (!cells.slice(0, 2).some(isRepeated)) return false;
      const words = cells.filter(nameKey);
      if (words.length < Math.min(2, placeByKey.size) || !words.every(isTitle)) return false;
      const order = keysOf(cells).map((key, index) => placeOf(key, cells[index]));
      places = order.join() === firstOrder ? undefined : order;
      return true;
    },
    aligned(row) {
      if (!places) return row;
      const cells = first.cells.map(() => "");
      for (const [index, cell] of row.cells.entries()) cells[places[index] ?? cells.length] = cell;
      return { line: row.line, cells };
    },
  };
}
