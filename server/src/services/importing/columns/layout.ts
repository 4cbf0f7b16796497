import { foldText, nameKey, type LineNote } from "@shelfpark/contract";
import { forEachPaced } from "../batches";
import { splitName } from "../cells/names";
import type { SheetRow } from "../files/sheet";
import { lineNote } from "../lineNotes";
import { shareOf, type Recognize } from "./contents";
import { countKnownTitles } from "./titles";

/** A sheet with its cars told apart from what stands around them. */
export interface Table {
  header?: SheetRow;
  rows: SheetRow[];
  ignored: LineNote[];
}

const TOP_ROWS = 30;
const TOTAL =
  /^(?:grand |sub-?|zwischen|gesamt|sous-)?(?:totals?|totaa?le?|totaux|sum|summe|gesamt|somm?[ae]|suma|som)(?: ?(?:value|paid|cost|cars|items|wert|general|geral))?(?:[\s:.=]+[\d\p{Sc}].{0,20}|:)?$/u;
const FIGURE = /^\P{L}*$|^\p{L}{0,3}[\s$]*\d[\d.,\s]*\p{L}{0,9}$/u;
const BULLET = /^(?:[-*•–·]|\d{1,5}[.)])\s+/;

function filled({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

function countValues({ cells }: SheetRow, recognize: Recognize): number {
  return cells.filter((cell) => recognize(cell).length > 0).length;
}

/** The row with the most titles that we know, among those above the first car. */
function findTitledRow(top: SheetRow[], recognize: Recognize): SheetRow | undefined {
  const widest = Math.max(...top.map((row) => filled(row).length));
  const firstFull = top.find((row) => filled(row).length === widest);
  let best: { row?: SheetRow; titles: number } = { titles: 0 };
  for (const row of top) {
    const titles = countKnownTitles(row.cells);
    const values = countValues(row, recognize);
    if (values > 1 && values >= titles && (best.row || row === firstFull)) break;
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
  const isWords = !/\d/.test(first.cells.join("")) && countValues(first, recognize) === 0;
  return isWords && shareOf(below, hasValuesUnderIt) > 0.5;
}

function isTotals(row: SheetRow): boolean {
  const cells = filled(row);
  const label = cells.findIndex(
    (cell) => cell.length < 50 && /^[gstz]/i.test(cell) && TOTAL.test(foldText(cell)),
  );
  return label >= 0 && cells.every((cell, index) => index === label || FIGURE.test(cell));
}

function repeats(header: SheetRow | undefined): (row: SheetRow) => boolean {
  const keys = header?.cells.map(nameKey);
  return ({ cells }) =>
    cells.length === keys?.length && cells.every((cell, index) => nameKey(cell) === keys[index]);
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
  const repeatsHeader = repeats(header);

  const whyNoCar = (row: SheetRow): string | undefined => {
    if (row.line < firstLine) return "A title above the table.";
    if (repeatsHeader(row)) return "The column titles again.";
    if (row.cells.every((cell) => /^[-–—=_:*\s\p{Sc}]*$/u.test(cell))) return "A dividing line.";
    return isTotals(row) ? "A row of totals." : undefined;
  };

  const table: Table = { header, rows: [], ignored: [] };
  const others = sheetRows.filter((row) => row !== header);
  await forEachPaced(others, (row) => {
    const reason = whyNoCar(row);
    if (reason) table.ignored.push(lineNote(row, reason));
    else table.rows.push(header ? row : withoutBullet(row));
  });
  return table;
}
