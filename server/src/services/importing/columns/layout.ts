import type { LineNote } from "@shelfpark/contract";
import { forEachPaced } from "../pacing";
import { splitName } from "../cells/names";
import type { SheetRow } from "../files/sheet";
import { lineNote } from "../lineNotes";
import { shareOf, type Recognize } from "./contents";
import { followHeaders } from "./laterHeaders";
import { whyNoCar } from "./notCars";
import { countKnownTitles, fieldsTitled } from "./titles";

/** A sheet with its cars told apart from what stands around them. */
export interface Table {
  header?: SheetRow;
  rows: SheetRow[];
  ignored: LineNote[];
}

const TOP_ROWS = 30;
const BULLET = /^(?:[-*•–·]|\d{1,5}[.)])\s+/;

function filled({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

function countValues(cells: string[], recognize: Recognize): number {
  return cells.filter((cell) => recognize(cell).length > 0).length;
}

/** A summary such as "Paid, 800, Value, 1200" shares titles with the header too, but has figures. */
function isLaterHeader(row: SheetRow, earlier: SheetRow): boolean {
  const shared = filled(row).filter((cell) => earlier.cells.includes(cell));
  return shared.length > 1 && !earlier.cells.some((cell) => /^\P{L}*\d/u.test(cell));
}

/** The row with the most titles that we know, among those above the first car. */
function findTitledRow(top: SheetRow[], recognize: Recognize): SheetRow | undefined {
  const widest = Math.max(...top.map((row) => filled(row).length));
  const firstFull = top.find((row) => filled(row).length === widest);
  let best: { row?: SheetRow; titles: number } = { titles: 0 };
  for (const row of top) {
    // A word such as Loose or Sold can be a title or stand under one, so it tells nothing.
    const cells = row.cells.filter((cell) => !recognize(cell)[0] || !fieldsTitled(cell)[0]);
    const titles = countKnownTitles(cells);
    const values = countValues(cells, recognize);
    if (values > 1 && values >= titles && (best.row || row === firstFull)) break;
    if (best.row && isLaterHeader(row, best.row)) break;
    const isLikely = titles > 1 || row === firstFull;
    if (isLikely && titles > values && titles > best.titles) best = { row, titles };
  }
  return best.row;
}

/** Skips the lone cells that are set apart above a table. */
function firstTableRow(top: SheetRow[]): SheetRow | undefined {
  const isTable = shareOf(top, (row) => filled(row).length > 1) >= 0.5;
  const isTitle = (row: SheetRow, next: SheetRow | undefined): boolean => {
    const [text = "", second] = filled(row);
    if (second || !next) return false;
    const isApart = next.line > row.line + 1 || row.width === 1;
    return /^#\s|:$/.test(text) || (isTable && isApart && !splitName(text).make);
  };
  return top.find((row, index) => !isTitle(row, top[index + 1]));
}

/** Titles in a language that we don't know: plain words above rows of years, scales or makes. */
function looksLikeHeader(first: SheetRow, top: SheetRow[], recognize: Recognize): boolean {
  const below = top.slice(top.indexOf(first) + 1);
  const hasValuesUnderIt = ({ cells }: SheetRow): boolean =>
    cells.filter((cell, index) => first.cells[index] && /\d/.test(cell) && recognize(cell)[0])
      .length > 0;
  const isWords = !/\d/.test(first.cells.join("")) && countValues(first.cells, recognize) === 0;
  return isWords && shareOf(below, hasValuesUnderIt) > 0.5;
}

function withoutBullet(row: SheetRow): SheetRow {
  const [first = "", ...others] = row.cells;
  return { ...row, cells: [first.replace(BULLET, ""), ...others] };
}

export async function findTable(
  sheetRows: SheetRow[],
  recognize: Recognize,
  hasHeader: boolean | undefined,
): Promise<Table> {
  const top = sheetRows.slice(0, TOP_ROWS);
  const first = firstTableRow(top);
  const untitled =
    first && (hasHeader || looksLikeHeader(first, top, recognize)) ? first : undefined;
  const header = hasHeader === false ? undefined : (findTitledRow(top, recognize) ?? untitled);
  const firstLine = (header ?? first)?.line ?? 0;
  const headers = header && followHeaders(header);

  const whyIgnored = (row: SheetRow): string | undefined => {
    if (row.line < firstLine) return "A title above the table.";
    return headers?.takesAsHeader(row) ? "The column titles again." : whyNoCar(row, recognize);
  };

  const table: Table = { header, rows: [], ignored: [] };
  const others = sheetRows.filter((row) => row !== header);
  await forEachPaced(others, (row) => {
    const reason = whyIgnored(row);
    if (reason) table.ignored.push(lineNote(row, reason));
    else table.rows.push(headers ? headers.aligned(row) : withoutBullet(row));
  });
  return table;
}
