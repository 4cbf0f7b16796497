import type { FieldErrors } from "@shelfpark/contract";

/** A failure whose message is written for the collector. */
export class ExplainedError extends Error {}

/** No answer came, so the request may or may not have taken effect. */
export class OfflineError extends ExplainedError {
  constructor() {
    super("You're offline. Check your connection and try again.");
  }
}

/** The server answered, and not with success. */
export class ApiError extends ExplainedError {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: FieldErrors = {},
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  /** The same request may well succeed later. */
  get isPassing(): boolean {
    return this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export function isNotFound(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 404;
}

/** The id in an address was malformed, as when a shared link is cut short. */
export function isBrokenLink(error: unknown): boolean {
  return error instanceof ApiError && error.code === "invalid_input" && "id" in error.fields;
}

export function messageOf(error: unknown): string {
  return error instanceof ExplainedError ? error.message : "Something went wrong. Try again.";
}
