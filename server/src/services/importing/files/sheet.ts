import { stripVTControlCharacters } from "node:util";
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, MAX_IMPORT_UNPACKED_MB } from "@shelfpark/contract";
import { ApiError } from "../../../errors";

export interface SheetRow {
  /** Where the row starts, as an editor or a spreadsheet numbers it. */
  line: number;
  /** Trimmed, and without the empty ones at the end. */
  cells: string[];
  /** With those. Given where a separator typed inside a cell would have shifted the others. */
  width?: number;
}

export interface Sheet {
  name: string | null;
  /** Only those with something in them. */
  rows: SheetRow[];
}

/** Reading stops here. The margin is for titles, headers and totals, which aren't cars. */
export const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + 5000;
export const MAX_UNPACKED_BYTES = MAX_IMPORT_UNPACKED_MB * 1024 * 1024;

/** Far more than all the fields of a car can hold. It bounds the work on any one row. */
const MAX_ROW_LENGTH = 300_000;

const REFUSALS = {
  too_large: `A workbook can be up to ${MAX_IMPORT_UNPACKED_MB} MB unpacked. Save the sheet with your cars as a file of its own.`,
  too_many_rows: `A file can have up to ${MAX_IMPORT_ROWS.toLocaleString("en")} rows. Split it, and import each part.`,
  too_many_columns: `A file can have up to ${MAX_IMPORT_COLUMNS} columns. Delete those you don't need.`,
  line_too_long: "A line of this file is far too long to be a car. Put each car on its own line.",
  not_utf8: `This file isn't UTF-8 text. In your spreadsheet app, choose Save As and then “CSV UTF-8” or “Excel Workbook (.xlsx)”.`,
  unreadable_workbook: `This workbook can't be opened. Save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.`,
  no_rows: "There are no cars in this file. Check that it's the right one.",
};

export class FileError extends ApiError {
  constructor(code: keyof typeof REFUSALS) {
    super(code === "too_large" ? 413 : 400, code, REFUSALS[code], { file: REFUSALS[code] });
  }
}

const HIDDEN = /(?![\t\n\r])\p{Cc}/gu;

/** Control characters can be neither seen nor stored, so nobody could put them right. */
function tidy(cell: string): string {
  const hasHidden = cell.search(HIDDEN) >= 0;
  return (hasHidden ? stripVTControlCharacters(cell).replace(HIDDEN, " ") : cell).trim();
}

/** Adds a row to a sheet's rows, unless it is empty. */
export function addRow(rows: SheetRow[], { line, cells: written, width }: SheetRow): void {
  const length = written.reduce((sum, cell) => sum + cell.length, 0);
  if (length > MAX_ROW_LENGTH) throw new FileError("line_too_long");
  const cells = written.map((cell) => cell && tidy(cell));
  const filled = cells.findLastIndex(Boolean) + 1;
  if (filled === 0) return;
  if (filled > MAX_IMPORT_COLUMNS) throw new FileError("too_many_columns");
  if (rows.length === MAX_SHEET_ROWS) throw new FileError("too_many_rows");
  rows.push({ line, cells: cells.slice(0, filled), width });
}
