import { isUtf8 } from "node:buffer";
import { readDelimited } from "./delimited";
import { FileError, type Sheet } from "./sheet";
import { readWorkbook } from "./workbook";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

/** Goes by what the file holds, not by its name. */
export async function readSheetFile(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.subarray(0, 4).equals(ZIP_SIGNATURE)) return readWorkbook(bytes);
  // UTF-16 with no BOM passes for UTF-8, with a NUL in every character.
  if (!isUtf8(bytes) || bytes.subarray(0, 2).includes(0)) throw new FileError("not_utf8");
  const rows = await readDelimited(new TextDecoder().decode(bytes));
  return rows.length > 0 ? [{ name: null, rows }] : [];
}
