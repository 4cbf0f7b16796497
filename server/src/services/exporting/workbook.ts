import { Zip, ZipDeflate } from "fflate";
import type { Content, ExportSource } from "./source";
import { FIXED_PARTS, SHEET_PART, XML_DECLARATION } from "./workbookParts";
import { writeWorksheet } from "./worksheet";

/** Put together here, because write-excel-file needs every row in memory before it writes one. */
export async function* writeWorkbook(source: ExportSource): Content {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });

  async function* pack(name: string, xml: Iterable<string> | AsyncIterable<string>): Content {
    const part = new ZipDeflate(name, { level: 2 });
    zip.add(part);
    part.push(Buffer.from(XML_DECLARATION));
    for await (const piece of xml) {
      part.push(Buffer.from(piece));
      yield* packed.splice(0);
    }
    part.push(new Uint8Array(), true);
  }

  for (const [name, xml] of Object.entries(FIXED_PARTS)) yield* pack(name, [xml]);
  yield* pack(SHEET_PART, writeWorksheet(source));
  zip.end();
  yield* packed;
}
