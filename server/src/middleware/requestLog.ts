import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "pino";

export const REQUEST_ID = "X-Request-Id";

/** Logs the route's pattern and never the address, which can hold a photo's key or a search. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const start = performance.now();
    response.setHeader(REQUEST_ID, requestId);
    response.on("close", () => {
      const route: unknown = request.route?.path;
      const ms = Math.round(performance.now() - start);
      log.info({ requestId, method: request.method, route, status: response.statusCode, ms });
    });
    next();
  };
}
