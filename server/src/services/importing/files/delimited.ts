import { setImmediate as nextTurn } from "node:timers/promises";
import Papa from "papaparse";
import { unguardText } from "../../ownSheet";
import { countKnownTitles } from "../columns/titles";
import { addRow, FileError, type SheetRow } from "./sheet";

const SEPARATORS = ["\t", ";", ",", "|"];
const PIECE_LENGTH = 16 * 1024;
const MAX_PIECE_LENGTH = 1024 * 1024;
/** Twice the height of a spreadsheet, which may write all of its empty rows. */
const MAX_LINES = 2 ** 21;
const SAMPLE_ROWS = 50;

/** Excel's hint of the separator, and the fence around text copied from a chat. */
const WRAPPING = /^(?:sep=.?|```\w*)$/i;

/**
 * Cuts text into runs of whole rows. On the way, line ends outside quotes become LF, padding around
 * quoted cells goes, and a quotation mark that closes no cell becomes text, so it swallows no rows.
 */
function* piecesOf(text: string, separator: string): Generator<string> {
  const edge = `${separator}\\r\\n`;
  const quotedCell = `("[^"]*(?:""[^"]*){0,5000}") *(?![^${edge}])`;
  const token = new RegExp(`\\r\\n?|\\n|(?<![^${edge}]) *(?:${quotedCell}|("[^${edge}]*))`, "g");
  let piece = "";
  let reached = 0;
  for (const { 0: whole, 1: quoted, 2: stray, index } of `${text}\n`.matchAll(token)) {
    piece += text.slice(reached, index);
    reached = index + whole.length;
    if (piece.length + whole.length > MAX_PIECE_LENGTH) throw new FileError("line_too_long");
    const tidy = quoted ?? (stray ? `"${stray.replaceAll('"', '""')}"` : "\n");
    if (tidy === "\n" && piece.length > PIECE_LENGTH) {
      yield piece;
      piece = "";
    } else {
      piece += tidy;
    }
  }
  yield piece;
}

function parse(piece: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(piece, { delimiter, newline: "\n" }).data;
}

/** Titles that we know count most, then the rows that are split, then the cells. */
function fitOf(start: string, separator: string): number {
  const [piece = ""] = piecesOf(start, separator);
  const rows = parse(piece, separator)
    .filter((row) => row.length > 1 || row[0]?.trim())
    .slice(0, SAMPLE_ROWS);
  const split = rows.filter((row) => row.length > 1);
  const titles = Math.max(0, ...split.map(countKnownTitles));
  if (titles > 1) return titles * 1e8;
  // A plain list may have a comma on a line here and there.
  return split.length * 2 > rows.length ? split.length * 1e5 + split.flat().length : 0;
}

function findSeparator(text: string): string {
  const start = text.trimStart().slice(0, PIECE_LENGTH);
  const fits = SEPARATORS.map((separator) => ({ separator, fit: fitOf(start, separator) }));
  return fits.reduce((best, next) => (next.fit > best.fit ? next : best)).separator;
}

function countLineBreaks(cells: string[]): number {
  return cells.join().match(/\r\n?|\n/g)?.length ?? 0;
}

/** Reads CSV, TSV or a list with a car on each line. */
export async function readDelimited(text: string): Promise<SheetRow[]> {
  const separator = findSeparator(text);
  const rows: SheetRow[] = [];
  let line = 1;
  for (const piece of piecesOf(text, separator)) {
    for (const written of parse(piece, separator)) {
      if (!WRAPPING.test(written[0] ?? "")) {
        const cells = written.map((cell) => unguardText(cell.trim()));
        addRow(rows, { line, cells, width: separator === "\t" ? undefined : cells.length });
      }
      line += 1 + countLineBreaks(written);
    }
    if (line > MAX_LINES) throw new FileError("too_many_rows");
    await nextTurn();
  }
  return rows;
}
