import Papa from "papaparse";
import { guardText, OWN_COLUMNS } from "../ownSheet";
import type { Content, ExportSource } from "./source";

/** Without it, Excel reads the file in the computer's own code page. */
const BOM = "\ufeff";

function toLines(rows: unknown[][]): string {
  // Where lists are separated by these, a spreadsheet would start a new cell, perhaps a formula.
  const quotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
  return `${Papa.unparse(rows, { quotes })}\r\n`;
}

function toCell(value: string | number | null): string | number | null {
  return typeof value === "string" ? guardText(value) : value;
}

export async function* writeCsv({ cars, names }: ExportSource): Content {
  yield BOM + toLines([OWN_COLUMNS.map(({ title }) => title)]);
  for await (const batch of cars()) {
    yield toLines(batch.map((car) => OWN_COLUMNS.map(({ write }) => toCell(write(car, names)))));
  }
}
