import type { ParsedRequest, Route, RouteReply } from "@shelfpark/contract";
import type { IRouter, Request, Response } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import type { Context, Viewer } from "../context";
import { bodyReaderFor, type Upload } from "../middleware/bodies";
import { parseInput } from "../middleware/validation";
import { authorize } from "../services/accounts/sessions";

/** What a handler gets: the validated input, and only the extras that its route declares. */
type Call<R extends Route> = ParsedRequest<R> &
  (R["access"] extends "public" ? { client: string } : { viewer: Viewer }) &
  (R extends { upload: object } ? { file: Upload } : unknown) &
  (R extends { download: true } ? { response: Response } : unknown);

type Result<R extends Route> = R extends { response: object } ? RouteReply<R> : unknown;

export interface Handler {
  route: Route;
  run(ctx: Context, call: unknown): unknown;
}

export function handle<R extends Route>(
  route: R,
  run: (ctx: Context, call: Call<R>) => Result<R> | Promise<Result<R>>,
): Handler {
  return { route, run };
}

/** `?scale=&cursor=` asks for the same as leaving both out. */
function givenQuery(request: Request): Record<string, unknown> {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ""));
}

export function mount(router: IRouter, ctx: Context, { route, run }: Handler): void {
  const method = route.method.toLowerCase() as Lowercase<Route["method"]>;
  const withBody = bodyReaderFor(route);

  router[method](route.path, async (request, response) => {
    // Access comes first, so that no stranger's upload is ever buffered.
    const caller =
      route.access === "public"
        ? { client: ipKeyGenerator(request.ip ?? "") }
        : { viewer: await authorize(ctx, response.locals.session, route.access) };
    const result = await withBody(request, response, (file) =>
      run(ctx, {
        ...caller,
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, givenQuery(request)),
        body: route.body && parseInput(route.body, request.body),
        file,
        response,
      }),
    );

    if (route.download) return;
    response.setHeader("Cache-Control", "no-store");
    if (route.response) response.status(route.status ?? 200).json(result);
    else response.status(204).end();
  });
}
