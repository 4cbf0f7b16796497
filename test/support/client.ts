import {
  routePath,
  type ErrorReply,
  type Route,
  type RouteReply,
  type RouteRequest,
} from "@shelfpark/contract";

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Uint8Array | string;
  fileName?: string;
}

function encodeBody(route: Route, { body, file, fileName = "upload" }: AnyRequest) {
  if (!route.upload) {
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], { type: "application/json" });
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, String(value));
  if (file !== undefined) form.append("file", new Blob([Buffer.from(file)]), fileName);
  return form;
}

/** Calls the API over HTTP, as an outside program would. */
export function apiClient(serverUrl: string, accessToken?: string) {
  function send(route: Route, request: AnyRequest = {}) {
    const url = new URL(serverUrl + routePath(route, request.params));
    for (const [name, values] of Object.entries(request.query ?? {})) {
      for (const value of [values ?? []].flat()) url.searchParams.append(name, String(value));
    }
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : undefined;
    return fetch(url, { method: route.method, headers, body: encodeBody(route, request) });
  }

  return {
    send,

    /** The reply of a call that must succeed, and must fit the contract. */
    async call<R extends Route>(
      route: R,
      request?: RouteRequest<R> & Pick<AnyRequest, "file" | "fileName">,
    ) {
      const response = await send(route, request as AnyRequest);
      const text = await response.text();
      if (!response.ok)
        throw new Error(`${route.method} ${route.path}: ${response.status} ${text}`);
      const reply = route.response && JSON.parse(text);
      route.response?.parse(reply);
      return reply as RouteReply<R>;
    },

    /** The status and error of a call that must be refused. */
    async refusal(route: Route, request?: AnyRequest) {
      const response = await send(route, request);
      if (response.ok) throw new Error(`${route.method} ${route.path} was not refused`);
      return { status: response.status, ...((await response.json()) as ErrorReply).error };
    },
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
