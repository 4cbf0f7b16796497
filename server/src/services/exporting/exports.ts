import { EXPORT_MEDIA_TYPES, exportFileName, type ExportFormat } from "@shelfpark/contract";
import type { Context } from "../../context";
import { TooManyRequestsError } from "../../errors";
import { writeArchive } from "./archive";
import { writeCsv } from "./csv";
import { openSource, type Content, type ExportSource } from "./source";
import { writeWorkbook } from "./workbook";

export const EXPORTS_PER_ACCOUNT = 4;
const EXPORTS_PER_PROCESS = 32;
const RETRY_SECONDS = 30;

export interface ExportFile {
  name: string;
  type: string;
  content: Content;
}

const WRITERS: Record<ExportFormat, (source: ExportSource) => Content> = {
  csv: writeCsv,
  xlsx: writeWorkbook,
  zip: writeArchive,
  async *pdf(source) {
    // Its library and fonts stay out of memory until someone wants an inventory.
    const { writeInventory } = await import("./inventory/inventory");
    yield* writeInventory(source);
  },
};

/** The owner of each export under way in this process. */
const running: string[] = [];

function refuseIfBusy(ownerId: string): void {
  if (running.filter((id) => id === ownerId).length >= EXPORTS_PER_ACCOUNT) {
    const message = "Your other exports are still running. Try again when one has finished.";
    throw new TooManyRequestsError(message, RETRY_SECONDS);
  }
  if (running.length >= EXPORTS_PER_PROCESS) {
    const message = "Many collectors are exporting right now. Try again in a minute.";
    throw new TooManyRequestsError(message, RETRY_SECONDS);
  }
}

/** The export counts as running until `deliver` settles. */
export async function withExport(
  ctx: Context,
  ownerId: string,
  format: ExportFormat,
  deliver: (file: ExportFile) => Promise<void>,
): Promise<void> {
  refuseIfBusy(ownerId);
  running.push(ownerId);
  try {
    const source = await openSource(ctx, ownerId);
    await deliver({
      name: exportFileName(source.owner.handle, format, source.madeAt),
      type: EXPORT_MEDIA_TYPES[format],
      content: WRITERS[format](source),
    });
  } finally {
    running.splice(running.indexOf(ownerId), 1);
  }
}
