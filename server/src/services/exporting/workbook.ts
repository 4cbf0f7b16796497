import { pipeline } from "node:stream";
import { crc32, createDeflateRaw } from "node:zlib";
import { Zip, type ZipInputFile } from "fflate";
import type { Content, ExportSource } from "./source";
import { FIXED_PARTS, SHEET_PART, XML_DECLARATION } from "./workbookParts";
import { writeWorksheet } from "./worksheet";

const DEFLATE_METHOD = 8;

type Xml = Iterable<string> | AsyncIterable<string>;

/** Also keeps the part's size and checksum, which the archive states after it. */
async function* bytesOf(xml: Xml, part: ZipInputFile): AsyncIterable<Buffer> {
  const counted = (text: string): Buffer => {
    const bytes = Buffer.from(text);
    part.size += bytes.length;
    part.crc = crc32(bytes, part.crc);
    return bytes;
  };
  yield counted(XML_DECLARATION);
  for await (const piece of xml) yield counted(piece);
}

/** Put together here, because write-excel-file needs every row in memory before it writes one. */
export async function* writeWorkbook(source: ExportSource): Content {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });

  async function* pack(filename: string, xml: Xml): Content {
    const part: ZipInputFile = { filename, compression: DEFLATE_METHOD, size: 0, crc: 0 };
    zip.add(part);
    // Node deflates off the main thread. A failure ends its stream, and so reaches the loop.
    const deflated = pipeline(bytesOf(xml, part), createDeflateRaw({ level: 2 }), () => undefined);
    for await (const bytes of deflated) {
      part.ondata?.(null, bytes, false);
      yield* packed.splice(0);
    }
    part.ondata?.(null, new Uint8Array(), true);
  }

  for (const [name, xml] of Object.entries(FIXED_PARTS)) yield* pack(name, [xml]);
  yield* pack(SHEET_PART, writeWorksheet(source));
  zip.end();
  yield* packed;
}
