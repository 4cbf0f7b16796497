import type { RequestHandler } from "express";
import type { Context } from "../context";
import { bearerToken, verifyToken } from "../services/accounts/tokens";

/** Notes whose token a request carries. Whether that sign-in still stands is for its route to ask. */
export function identify({ secret }: Context): RequestHandler {
  return (request, response, next) => {
    response.locals.session = verifyToken(
      secret,
      bearerToken(request.headers.authorization),
      "access",
    );
    next();
  };
}
