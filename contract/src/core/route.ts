import { z } from "zod";

/**
 * Who may call a route. Each level asks for more than the one before it:
 * `account` is any sign-in, `active` one that is not suspended, `collector` one with a profile too.
 */
export type Access = "public" | "account" | "active" | "collector" | "admin";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Makes the request multipart: `body` describes its text parts, beside one part named `file`. */
  upload?: { maxBytes: number };
  /** The JSON reply. A route with neither this nor `download` answers 204. */
  response?: z.ZodType;
  /** The reply is a file. */
  download?: true;
  status?: 201;
}

export type RouteTable = Record<string, Route>;

type Part = "params" | "query" | "body";

/** What a client passes to a route. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** The same request once it has been validated. */
export type ParsedRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteReply<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : undefined;

export const idSchema = z.uuid("That isn't a valid id.").toLowerCase();
export const idParams = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

export function routePath(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
