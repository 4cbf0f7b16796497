import {
  MAX_UNPOSTED_CARS,
  type ImportCounts,
  type ImportOptions,
  type LineNote,
} from "@shelfpark/contract";
import pLimit from "p-limit";
import type { Database } from "../../db/database";
import { RuleError } from "../../errors";
import type { AlbumRow } from "../../models/cars/albums";
import { selectManufacturers, selectScales } from "../../models/catalog/catalog";
import type { UserRow } from "../../models/accounts/users";
import { planAlbums } from "./albumNames";
import { forEachPaced } from "./pacing";
import { indexCatalog } from "./catalog";
import type { Sheet } from "./files/sheet";
import { lineNote } from "./lineNotes";
import { readSheet, type SheetReading } from "./readSheet";
import type { PlannedRow } from "./rows/readRow";
import { markRepeats } from "./rows/repeats";

/** What importing a file would do. The preview shows it, and the import carries it out. */
export interface Plan extends SheetReading {
  newRows: PlannedRow[];
  newAlbums: string[];
  counts: ImportCounts;
  problems: LineNote[];
}

/** Imports take turns, which bounds their memory and leaves database connections for others. */
export const inTurn = pLimit(2);

function checkRoom({ unpostedCarCount }: UserRow, added: number): void {
  if (unpostedCarCount + added <= MAX_UNPOSTED_CARS) return;
  const [limit, room] = [MAX_UNPOSTED_CARS, MAX_UNPOSTED_CARS - unpostedCarCount].map((count) =>
    count.toLocaleString("en"),
  );
  const message = `An account holds up to ${limit} cars with no photo, and yours has room for ${room} more.`;
  throw new RuleError("too_many_unposted", message);
}

export async function planImport(
  db: Database,
  { owner, albums }: { owner: UserRow; albums: AlbumRow[] },
  sheets: Sheet[],
  options: ImportOptions,
): Promise<Plan> {
  const catalog = indexCatalog(await selectManufacturers(db), await selectScales(db));
  const sheet = await readSheet(sheets, options, owner, catalog);
  const rowsThatAre = (outcome: PlannedRow["outcome"]): PlannedRow[] =>
    sheet.rows.filter((row) => row.outcome === outcome);

  await markRepeats(db, owner.id, sheet.rows);
  const deleted = rowsThatAre("deleted");
  if (options.restoreDeleted) for (const row of deleted) row.outcome = "new";
  const newAlbums = await planAlbums(sheet, albums);
  const newRows = rowsThatAre("new");
  checkRoom(owner, newRows.length);

  const problems: LineNote[] = [];
  await forEachPaced(rowsThatAre("problem"), (row) =>
    problems.push(lineNote(row.source, row.problems.join(" "))),
  );
  const counts = {
    new: newRows.length,
    known: rowsThatAre("known").length,
    deleted: deleted.length,
    problem: problems.length,
  };
  return { ...sheet, newRows, newAlbums, counts, problems };
}
