import { spawn } from "node:child_process";
import { once } from "node:events";
import type { Readable } from "node:stream";
import { fileURLToPath } from "node:url";
import { inspectWorkbook } from "./inspectWorkbook";
import { addRow, FileError, MAX_SHEET_ROWS, MAX_UNPACKED_BYTES, type Sheet } from "./sheet";

/** Node adds the ending, which is .ts in the source and .js in a build. */
const PROGRAM = fileURLToPath(new URL("printWorkbook", import.meta.url));
const HEAP_MB = 1024;
const TIMEOUT_MS = 100_000;
const MAX_ROWS_IN_ALL_SHEETS = 4 * MAX_SHEET_ROWS;

async function* linesOf(output: Readable): AsyncGenerator<string> {
  let length = 0;
  let unfinished = "";
  for await (const chunk of output.setEncoding("utf8") as AsyncIterable<string>) {
    // Cells can all refer to one long text, so a small workbook can hold a vast amount.
    length += chunk.length;
    if (length > MAX_UNPACKED_BYTES) throw new FileError("too_large");
    const lines = chunk.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? "";
    yield* lines;
  }
}

async function collectSheets(output: Readable): Promise<Sheet[]> {
  const sheets = new Map<string, Sheet>();
  let count = 0;
  for await (const printed of linesOf(output)) {
    if (++count > MAX_ROWS_IN_ALL_SHEETS) throw new FileError("too_many_rows");
    const [name, line, cells] = JSON.parse(printed) as [string, number, string[]];
    const sheet = sheets.get(name) ?? { name, rows: [] };
    sheets.set(name, sheet);
    addRow(sheet.rows, { line, cells });
  }
  return [...sheets.values()];
}

/** The library never pauses while it parses, so it gets a process with its own time and memory. */
async function parseApart(bytes: Buffer): Promise<Sheet[]> {
  const nodeOptions = [...process.execArgv, `--max-old-space-size=${HEAP_MB}`];
  const child = spawn(process.execPath, [...nodeOptions, PROGRAM], {
    env: {},
    stdio: ["pipe", "pipe", "ignore"],
    timeout: TIMEOUT_MS,
  });
  // A program that gives up early breaks the pipe. Its exit code says so too.
  child.stdin.on("error", () => undefined).end(bytes);
  try {
    const [sheets, [exitCode]] = await Promise.all([
      collectSheets(child.stdout),
      once(child, "close"),
    ]);
    if (exitCode !== 0) throw new FileError("unreadable_workbook");
    return sheets;
  } finally {
    child.kill();
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  await inspectWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof FileError ? error : new FileError("unreadable_workbook");
  });
  return parseApart(bytes);
}
