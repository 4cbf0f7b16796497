import { readDelimited } from "./delimited";
import { FileError, type Sheet } from "./sheet";
import { readWorkbook } from "./workbook";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileError("not_utf8");
  }
}

/** Goes by what the file holds, not by its name. */
export async function readSheetFile(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.subarray(0, 4).equals(ZIP_SIGNATURE)) return readWorkbook(bytes);
  const rows = await readDelimited(decode(bytes));
  return rows.length > 0 ? [{ name: null, rows }] : [];
}
