import { Readable } from "node:stream";
import { MAX_IMPORT_COLUMNS } from "@shelfpark/contract";
import { Open, Parse, type Entry } from "unzipper-esm";
import { cellTagsIn } from "./cellTags";
import { FileError, MAX_SHEET_ROWS, MAX_UNPACKED_BYTES } from "./sheet";

/** Leaves room for an empty row between any two cars. */
const LAST_LINE = 2 * MAX_SHEET_ROWS;
const MAX_PARTS = 10_000;
const SLICE_BYTES = 64 * 1024;
/** Enough of the last chunk to see a tag that two chunks share. */
const OVERLAP = 300;

function* slicesOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) yield bytes.subarray(at, at + SLICE_BYTES);
}

function checkCells(xml: string): void {
  for (const { line, column } of cellTagsIn(xml)) {
    // The reader fills the whole rectangle up to the farthest cell, however few cells there are.
    if (line > LAST_LINE) throw new FileError("too_many_rows");
    if (column > MAX_IMPORT_COLUMNS) throw new FileError("too_many_columns");
  }
}

async function checkStatedSize(bytes: Buffer): Promise<void> {
  const { files } = await Open.buffer(bytes);
  const stated = files.reduce((sum, file) => sum + file.uncompressedSize, 0);
  if (stated > MAX_UNPACKED_BYTES) throw new FileError("too_large");
}

/** Refuses a workbook that is past a limit, without holding its parts in memory. */
export async function inspectWorkbook(bytes: Buffer): Promise<void> {
  await checkStatedSize(bytes);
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
      if (part.path.endsWith(".xml")) checkCells(xml);
    }
  }
}
