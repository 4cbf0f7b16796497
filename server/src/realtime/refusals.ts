import type { Logger } from "pino";
import type { ApiError } from "../errors";
import { toApiError } from "../middleware/errorReplies";

/** What the client is told of a failure. A fault of our own goes to the log. */
export function toRefusal(thrown: unknown, log: Logger): ApiError {
  const error = toApiError(thrown);
  if (error !== thrown) log.error({ err: thrown }, "A socket's request failed");
  return error;
}
