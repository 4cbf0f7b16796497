import type { RequestHandler } from "express";
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from "express-rate-limit";
import type { Context } from "../context";
import { TooManyRequestsError } from "../errors";

// Photos are fetched with no token, and a hall full of collectors shares one address.
const ACCOUNTS_PER_ADDRESS = 10;

/** Stops floods. A signed-in caller is counted by account, and anyone else by address. */
export function requestLimit({ settings }: Context): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    legacyHeaders: false,
    keyGenerator: (request, { locals }) =>
      locals.session?.userId ?? ipKeyGenerator(request.ip ?? ""),
    limit: (_request, { locals }) =>
      settings.REQUESTS_PER_MINUTE * (locals.session ? 1 : ACCOUNTS_PER_ADDRESS),
    handler(request, _response, next) {
      const resetAt = (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? 0;
      const message = "That was a lot at once. Wait a moment and try again.";
      next(new TooManyRequestsError(message, (resetAt - Date.now()) / 1000));
    },
  });
}
