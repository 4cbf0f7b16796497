import { pino, type Logger } from "pino";

/** An error's other properties can hold a row's values, an address or a request's headers. */
function describeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { type: name, message, code, stack };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
