import { promisify } from "node:util";
import type { Route } from "@shelfpark/contract";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { ApiError, InputError } from "../errors";

const MAX_JSON_KB = 100;
const MAX_TEXT_PART_BYTES = 100 * 1024;

type BodyReader = (request: Request, response: Response) => Promise<void>;

const parseJson = promisify(express.json({ limit: `${MAX_JSON_KB}kb` }));

const readJson: BodyReader = async (request, response) => {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? new ApiError(413, "too_large", `A request can be up to ${MAX_JSON_KB} kB.`)
      : new ApiError(400, "malformed_json", "The request's body isn't valid JSON.");
  });
  if (request.body === undefined) {
    throw new ApiError(400, "malformed_json", "Send a JSON body, as application/json.");
  }
};

function uploadReader(maxBytes: number): BodyReader {
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: MAX_TEXT_PART_BYTES };
  const parse = promisify(multer({ limits, defParamCharset: "utf8" }).single("file"));
  const tooLarge = `A file can be up to ${maxBytes / 1024 / 1024} MB.`;

  return async (request, response) => {
    await parse(request, response).catch((error: multer.MulterError) => {
      throw error.code === "LIMIT_FILE_SIZE"
        ? new ApiError(413, "too_large", tooLarge, { file: tooLarge })
        : new ApiError(400, "malformed_upload", `The upload can't be read: ${error.message}.`);
    });
    if (!request.file) throw new InputError({ file: "Attach a file." });
  };
}

export function bodyReaderFor(route: Route): BodyReader | undefined {
  if (route.upload) return uploadReader(route.upload.maxBytes);
  return route.body && readJson;
}
