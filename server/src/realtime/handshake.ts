import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { BEARER_PROTOCOL, SOCKET_PATH, type ErrorReply } from "@shelfpark/contract";
import type { Context, Viewer } from "../context";
import { ApiError, TooManyRequestsError } from "../errors";
import { authorize } from "../services/accounts/sessions";
import { bearerToken, verifyToken } from "../services/accounts/tokens";

/** Never from the URL, which proxies write to their logs. */
function accessTokenOf({ headers }: IncomingMessage): string | undefined {
  const [protocol, token] = headers["sec-websocket-protocol"]?.split(",") ?? [];
  return protocol === BEARER_PROTOCOL ? token?.trim() : bearerToken(headers.authorization);
}

/**
 * Node hands over every request that offers an upgrade, and Java's client offers HTTP/2 on each
 * plain call. Such a request goes back to the routes without its offer.
 */
export function ignoreUpgrade(http: Server, request: IncomingMessage, bodyStart: Buffer): void {
  const { method, url, httpVersion, headers, socket } = request;
  const { upgrade, ...kept } = headers;
  const lines = Object.entries(kept).map(([name, value]) => `${name}: ${String(value)}\r\n`);
  const head = `${method} ${url} HTTP/${httpVersion}\r\n${lines.join("")}\r\n`;
  socket.unshift(Buffer.concat([Buffer.from(head, "latin1"), bodyStart]));
  http.emit("connection", socket);
}

export async function authorizeUpgrade(ctx: Context, request: IncomingMessage): Promise<Viewer> {
  if (request.url?.split("?")[0] !== SOCKET_PATH) {
    throw new ApiError(404, "not_found", `Sockets open at ${SOCKET_PATH}.`);
  }
  return authorize(ctx, verifyToken(ctx.secret, accessTokenOf(request), "access"), "collector");
}

/** Answers as a route would. Node has handed over the bare stream, so the reply is spelled out. */
export function refuseUpgrade(stream: Duplex, error: ApiError): void {
  const { status, code, message } = error;
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (error instanceof TooManyRequestsError) {
    head.push(`Retry-After: ${Math.ceil(error.retryAfterSeconds)}`);
  }
  stream.end([...head, "", body].join("\r\n"), () => stream.destroy());
}
