import { readFile, rm } from "node:fs/promises";
import { promisify } from "node:util";
import type { Route } from "@shelfpark/contract";
import express, { type Request, type Response } from "express";
import multer from "multer";
import pLimit from "p-limit";
import { ApiError, InputError } from "../errors";

const MAX_JSON_KB = 100;
const PART_LIMITS = { files: 1, fields: 5, fieldSize: 100 * 1024, fieldNestingDepth: 0 };
const MAX_BYTES_BESIDE_FILE = 1024 * 1024;
const UPLOADS_AT_ONCE = 2;

export interface Upload {
  name: string;
  /** Waits for the file's turn in memory, which lasts until `work` has settled. */
  withBytes<Result>(work: (bytes: Buffer) => Promise<Result>): Promise<Result>;
}

/** Reads a request's body, then runs the work that needs it. */
type BodyReader = (
  request: Request,
  response: Response,
  work: (file?: Upload) => unknown,
) => unknown;

/**
 * Gives up on a body as soon as it is announced or seen to be too large. Both parsers would read it
 * to its end first. What still arrives is thrown away, as cutting the line would lose the reply.
 */
function parseWithin(
  request: Request,
  maxBytes: number,
  tooLarge: () => ApiError,
  parse: () => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (Number(request.headers["content-length"]) > maxBytes) throw tooLarge();
    let received = 0;
    request.on("data", function count(chunk: Buffer) {
      received += chunk.length;
      if (received <= maxBytes) return;
      request.off("data", count);
      reject(tooLarge());
    });
    parse()
      .then(async () => {
        // The file itself may have been small, and stored, though its request was refused.
        if (received > maxBytes && request.file) await rm(request.file.path, { force: true });
      })
      .then(resolve, reject);
  });
}

function jsonTooLarge(): ApiError {
  return new ApiError(413, "too_large", `A request can be up to ${MAX_JSON_KB} kB.`);
}

const parseJson = promisify(express.json({ limit: `${MAX_JSON_KB}kb` }));

const readJson: BodyReader = async (request, response, work) => {
  const parse = (): Promise<void> =>
    parseJson(request, response).catch((error: { status?: number }) => {
      throw error.status === 413
        ? jsonTooLarge()
        : new ApiError(400, "malformed_json", "The request's body isn't valid JSON.");
    });
  await parseWithin(request, MAX_JSON_KB * 1024, jsonTooLarge, parse);
  if (request.body === undefined) {
    throw new ApiError(400, "malformed_json", "Send a JSON body, as application/json.");
  }
  return work();
};

/** Uploads wait on disk for their turn, so that memory is bounded however many arrive at once. */
function uploadReader(maxBytes: number): BodyReader {
  const limits = { ...PART_LIMITS, fileSize: maxBytes };
  const storage = multer.diskStorage({});
  const parseParts = promisify(multer({ storage, limits, defParamCharset: "utf8" }).single("file"));
  const inTurn = pLimit(UPLOADS_AT_ONCE);
  const rule = `A file can be up to ${maxBytes / 1024 / 1024} MB.`;
  const tooLarge = (): ApiError => new ApiError(413, "too_large", rule, { file: rule });

  return async (request, response, work) => {
    const parse = (): Promise<void> =>
      parseParts(request, response).catch((error: NodeJS.ErrnoException) => {
        // A failure of our own disk is not the sender's fault.
        if (error.syscall === "open" || error.syscall === "write") throw error;
        throw error.code === "LIMIT_FILE_SIZE"
          ? tooLarge()
          : new ApiError(400, "malformed_upload", `The upload can't be read: ${error.message}.`);
      });
    await parseWithin(request, maxBytes + MAX_BYTES_BESIDE_FILE, tooLarge, parse);
    const { file } = request;
    if (!file) throw new InputError({ file: "Attach a file." });

    try {
      return await work({
        name: file.originalname,
        withBytes: (read) => inTurn(() => readFile(file.path).then(read)),
      });
    } finally {
      await rm(file.path, { force: true });
    }
  };
}

export function bodyReaderFor(route: Route): BodyReader {
  if (route.upload) return uploadReader(route.upload.maxBytes);
  return route.body ? readJson : (_request, _response, work) => work();
}
