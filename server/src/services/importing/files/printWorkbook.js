// A program of its own, which workbook.ts starts. It is JavaScript so that Node runs it as it is.
// It reads a workbook from its input, and prints [sheet, line, cells] for each row that is filled.
import { once } from "node:events";
import { stdin, stdout } from "node:process";
import readExcelFile from "read-excel-file/node";

function textOf(value) {
  // A spreadsheet shows 15 digits, which hides that 0.1 + 0.2 isn't 0.3.
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? "");

  const [day, time] = new Date(Math.round(value / 1000) * 1000).toISOString().split(/[T.]/);
  // A bare time lies on the workbook's first day, which is in 1899 or 1904.
  if (time === "00:00:00") return day;
  return day <= "1904-01-01" ? time : `${day} ${time}`;
}

for (const { sheet, data } of await readExcelFile(stdin)) {
  for (const [index, values] of data.entries()) {
    const filled = values.slice(0, values.findLastIndex((value) => value !== null) + 1);
    if (filled.length === 0) continue;
    const hasRoom = stdout.write(`${JSON.stringify([sheet, index + 1, filled.map(textOf)])}\n`);
    if (!hasRoom) await once(stdout, "drain");
  }
}
