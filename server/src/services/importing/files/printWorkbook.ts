// A program of its own, which workbook.ts starts.
// It reads a workbook from its input, and prints [sheet, line, cells] for each row that is filled.
import { once } from "node:events";
import { stdin, stdout } from "node:process";
import { buffer } from "node:stream/consumers";
import readExcelFile from "read-excel-file/node";
import { readAppearances, type Appearance } from "./appearances";

const PIECE_LENGTH = 32 * 1024;

function numberText(value: number, { sign, digits = 0 }: Appearance): string {
  // A spreadsheet shows 15 digits, which hides that 0.1 + 0.2 isn't 0.3.
  const text = String(Number(value.toPrecision(15))).padStart(digits, "0");
  // Unlike 1.125, 1.1250 can't be taken for 1125.
  const clear = text.replace(/\.\d{3}$/, "$&0");
  return sign ? `${clear} ${sign}` : clear;
}

function dateText(date: Date): string {
  const toSecond = new Date(Math.round(date.getTime() / 1000) * 1000);
  const [day = "", time = ""] = toSecond.toISOString().split(/[T.]/);
  if (time === "00:00:00") return day;
  // A bare time lies on the workbook's first day, which is in 1899 or 1904.
  return day <= "1904-01-01" ? time : `${day} ${time}`;
}

function textOf(value: unknown, appearance: Appearance = {}): string {
  if (typeof value === "number") return numberText(value, appearance);
  return value instanceof Date ? dateText(value) : String(value ?? appearance.error ?? "");
}

const bytes = await buffer(stdin);
const appearances = readAppearances(bytes);
let unsent = "";
for (const [position, { sheet, data }] of (await readExcelFile(bytes)).entries()) {
  for (const [index, values] of data.entries()) {
    const shown = appearances[position]?.[index] ?? [];
    const length = Math.max(values.findLastIndex((value) => value !== null) + 1, shown.length);
    if (length === 0) continue;
    const cells = Array.from({ length }, (_, column) => textOf(values[column], shown[column]));
    unsent += `${JSON.stringify([sheet, index + 1, cells])}\n`;
    if (unsent.length < PIECE_LENGTH) continue;
    if (!stdout.write(unsent)) await once(stdout, "drain");
    unsent = "";
  }
}
stdout.write(unsent);
