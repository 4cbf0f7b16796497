import type { ErrorReply } from "@shelfpark/contract";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ApiError, TooManyRequestsError } from "../errors";

function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError(400, "malformed_address", "The address isn't properly encoded.");
  }
  log.error({ err: error }, "A request failed");
  return new ApiError(500, "server_error", "Something went wrong on our side. Try again.");
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  return (thrown, _request, response, next) => {
    const error = toApiError(thrown, log);
    if (response.headersSent) return next(thrown);
    if (error instanceof TooManyRequestsError) {
      response.set("Retry-After", String(Math.ceil(error.retryAfterSeconds)));
    }
    const { status, code, message, fields } = error;
    response.status(status).json({ error: { code, message, fields } } satisfies ErrorReply);
  };
}
