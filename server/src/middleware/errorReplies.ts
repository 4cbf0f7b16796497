import type { ErrorReply } from "@shelfpark/contract";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isOutage } from "../db/database";
import { ApiError, TooManyRequestsError } from "../errors";
import { StoreError } from "../storage/photoStore";
import { REQUEST_ID } from "./requestLog";

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError(400, "malformed_address", "The address isn't properly encoded.");
  }
  // Serving the app's files refuses a bad range or precondition with a status of its own.
  const { status = 500, message } = error as Error & { status?: number };
  if (status < 500) return new ApiError(status, "bad_request", `${message}.`);

  return error instanceof StoreError || isOutage(error)
    ? new ApiError(503, "unavailable", "Shelfpark is having trouble right now. Try again soon.")
    : new ApiError(500, "server_error", "Something went wrong on our side. Try again.");
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express counts the parameters.
  return (thrown, _request, response, _next) => {
    const error = toApiError(thrown);
    const { status, code, message, fields } = error;
    if (status >= 500 && error !== thrown) {
      log.error({ requestId: response.get(REQUEST_ID), err: thrown }, "A request failed");
    }
    // Cutting the line is the only way left to tell the client that its download isn't whole.
    if (response.headersSent) return void response.destroy();

    if (error instanceof TooManyRequestsError) {
      response.set("Retry-After", String(Math.max(1, Math.ceil(error.retryAfterSeconds))));
    }
    response.removeHeader("Content-Disposition");
    response
      .status(status)
      // A CDN would else go on hiding a photo that has come back.
      .set("Cache-Control", "no-store")
      .type("json")
      .json({ error: { code, message, fields } } satisfies ErrorReply);
  };
}
