import { Readable } from "node:stream";
import { MAX_IMPORT_COLUMNS } from "@shelfpark/contract";
import { Open, Parse, type Entry } from "unzipper-esm";
import { FileError, MAX_SHEET_ROWS, MAX_UNPACKED_BYTES, type SheetFile } from "./sheet";

/** Leaves room for an empty row between any two cars. */
const LAST_LINE = 2 * MAX_SHEET_ROWS;
const MAX_PARTS = 10_000;
const SLICE_BYTES = 64 * 1024;
/** Enough of the last chunk to see a tag that two chunks share. */
const OVERLAP = 300;

const FILLED_CELL = /<(?:\w{1,9}:)?c [^<>]{0,99}?\br="([A-Z]+)(\d+)"[^<>/]{0,99}>/g;
const ERROR_CELLS_SHOWN = 5;
const NUMBER_FORMAT = /formatCode="([^"]*)"/g;
/** `[$€-407]` is a euro sign for Germany, and `[$-407]` only the country. */
const LOCALE_MARK = /\[\$([^\]-]{0,9})[^\]]{0,30}\]/g;

function* slicesOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) yield bytes.subarray(at, at + SLICE_BYTES);
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function checkCells(xml: string, errorCells: Set<string>): void {
  for (const [tag, letters = "", line] of xml.matchAll(FILLED_CELL)) {
    // The reader fills the whole rectangle up to the farthest cell, however few cells there are.
    if (Number(line) > LAST_LINE) throw new FileError("too_many_rows");
    if (columnNumber(letters) > MAX_IMPORT_COLUMNS) throw new FileError("too_many_columns");
    if (tag.includes(' t="e"') && errorCells.size < ERROR_CELLS_SHOWN)
      errorCells.add(letters + line);
  }
}

function signsIn(styles: string): string[] {
  return [...styles.matchAll(NUMBER_FORMAT)].flatMap(
    ([, code = ""]) => code.replace(LOCALE_MARK, "$1").match(/R?\p{Sc}|CHF|kr|zł/u) ?? [],
  );
}

async function checkStatedSize(bytes: Buffer): Promise<void> {
  const { files } = await Open.buffer(bytes);
  const stated = files.reduce((sum, file) => sum + file.uncompressedSize, 0);
  if (stated > MAX_UNPACKED_BYTES) throw new FileError("too_large");
}

/**
 * Refuses a workbook that is past a limit, without holding its parts in memory.
 * Gives what the reader leaves out of the cells.
 */
export async function inspectWorkbook(bytes: Buffer): Promise<Omit<SheetFile, "sheets">> {
  await checkStatedSize(bytes);
  const signs = new Set<string>();
  const errorCells = new Set<string>();
  let unpacked = 0;
  let parts = 0;
  // The stated sizes may be false, so the parts are unpacked here as the reader will unpack them.
  const archive = Readable.from(slicesOf(bytes)).pipe(Parse({ forceStream: true }));
  for await (const part of archive as AsyncIterable<Entry>) {
    if (++parts > MAX_PARTS) throw new FileError("unreadable_workbook");
    let xml = "";
    for await (const chunk of part as AsyncIterable<Buffer>) {
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES) throw new FileError("too_large");
      xml = xml.slice(-OVERLAP) + chunk.toString();
      if (part.path.endsWith("styles.xml")) signsIn(xml).forEach((sign) => signs.add(sign));
      else if (part.path.endsWith(".xml")) checkCells(xml, errorCells);
    }
  }
  return { currencySigns: [...signs], errorCells: [...errorCells] };
}
