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

/** Both parsers read an oversized body to its end before they say so. */
function announcesMoreThan(request: Request, bytes: number): boolean {
  return Number(request.headers["content-length"]) > bytes;
}

function jsonTooLarge(): ApiError {
  return new ApiError(413, "too_large", `A request can be up to ${MAX_JSON_KB} kB.`);
}

const parseJson = promisify(express.json({ limit: `${MAX_JSON_KB}kb` }));

const readJson: BodyReader = async (request, response, work) => {
  if (announcesMoreThan(request, MAX_JSON_KB * 1024)) throw jsonTooLarge();
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? jsonTooLarge()
      : new ApiError(400, "malformed_json", "The request's body isn't valid JSON.");
  });
  if (request.body === undefined) {
    throw new ApiError(400, "malformed_json", "Send a JSON body, as application/json.");
  }
  return work();
};

/** Uploads wait on disk for their turn, so that memory is bounded however many arrive at once. */
function uploadReader(maxBytes: number): BodyReader {
  const limits = { ...PART_LIMITS, fileSize: maxBytes };
  const storage = multer.diskStorage({});
  const parse = promisify(multer({ storage, limits, defParamCharset: "utf8" }).single("file"));
  const inTurn = pLimit(UPLOADS_AT_ONCE);
  const rule = `A file can be up to ${maxBytes / 1024 / 1024} MB.`;
  const tooLarge = (): ApiError => new ApiError(413, "too_large", rule, { file: rule });

  return async (request, response, work) => {
    if (announcesMoreThan(request, maxBytes + MAX_BYTES_BESIDE_FILE)) throw tooLarge();
    await parse(request, response).catch((error: NodeJS.ErrnoException) => {
      // A failure of our own disk is not the sender's fault.
      if (error.syscall === "open" || error.syscall === "write") throw error;
      throw error.code === "LIMIT_FILE_SIZE"
        ? tooLarge()
        : new ApiError(400, "malformed_upload", `The upload can't be read: ${error.message}.`);
    });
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
