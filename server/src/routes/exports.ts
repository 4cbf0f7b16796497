import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { routes } from "@shelfpark/contract";
import type { Response } from "express";
import { withExport, type ExportFile } from "../services/exporting/exports";
import { handle, type Handler } from "./handle";

/** A client that takes nothing for this long is cut off, which frees its place. */
const STALL_MS = 60_000;

async function sendFile(response: Response, { name, type, content }: ExportFile): Promise<void> {
  response.attachment(name).type(type).set("Cache-Control", "no-store");
  if (response.req.method === "HEAD") return void response.end();

  response.setTimeout(STALL_MS, () => response.destroy());
  await pipeline(Readable.from(content, { objectMode: false }), response).catch(
    (error: NodeJS.ErrnoException) => {
      const hasClientLeft = error.code === "ERR_STREAM_PREMATURE_CLOSE";
      if (!hasClientLeft) throw error;
    },
  );
}

export const exportHandlers: Handler[] = [
  handle(routes.exportCollection, (ctx, { viewer, query, response }) =>
    withExport(ctx, viewer.id, query.format, (file) => sendFile(response, file)),
  ),
];
