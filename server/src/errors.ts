import type { FieldErrors } from "@shelfpark/contract";

/** A refusal that the caller can act on. Its message is shown to collectors as it stands. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export class InputError extends ApiError {
  constructor(fields: FieldErrors) {
    super(400, "invalid_input", [...new Set(Object.values(fields))].join(" "), fields);
  }
}

/** Well-formed input that a rule of the product forbids. */
export class RuleError extends ApiError {
  constructor(code: string, message: string) {
    super(400, code, message);
  }
}

/** Missing, or not the caller's to see: the reply never tells which. */
export class NotFoundError extends ApiError {
  constructor(thing: string) {
    super(404, "not_found", `This ${thing} is no longer available.`);
  }
}

/** An id that the client made up is in use for something that isn't a resend of the same. */
export class IdTakenError extends ApiError {
  constructor(thing: string) {
    const message = `That id belongs to another ${thing}.`;
    super(409, "id_taken", message, { id: message });
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
    code = "too_many_requests",
  ) {
    super(429, code, message);
  }
}

/** Something that the operator has to put right. Printed without a stack. */
export class SetupError extends Error {}
