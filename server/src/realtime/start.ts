import type { IncomingMessage, Server } from "node:http";
import { BEARER_PROTOCOL } from "@shelfpark/contract";
import { WebSocketServer, type WebSocket } from "ws";
import type { Context, Viewer } from "../context";
import { ApiError, TooManyRequestsError } from "../errors";
import { createAllowance } from "./allowance";
import { answerFrame } from "./answers";
import { Connection } from "./connection";
import { Connections } from "./connections";
import { createDelivery } from "./delivery";
import { authorizeUpgrade, ignoreUpgrade, refuseUpgrade } from "./handshake";
import { listenForEvents } from "./listener";
import { toRefusal } from "./refusals";

/** Holds the longest message even if every character of it is an escaped emoji. */
const MAX_FRAME_BYTES = 32 * 1024;
const MAX_SOCKETS_PER_USER = 100;
const FRAMES_PER_WINDOW = 2000;
const HANDSHAKES_PER_WINDOW = 500;

interface Realtime {
  stop(): Promise<void>;
}

export async function startRealtime(ctx: Context, http: Server): Promise<Realtime> {
  const { log } = ctx;
  const connections = new Connections();
  const frameAllowance = createAllowance(FRAMES_PER_WINDOW);
  const handshakeAllowance = createAllowance(HANDSHAKES_PER_WINDOW);
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    autoPong: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  });
  const listener = await listenForEvents({
    databaseUrl: ctx.settings.DATABASE_URL,
    log,
    onEvent: createDelivery(ctx, connections),
    // A client catches up whenever it reconnects, so that is all it needs to be told.
    onLost: () => connections.all().forEach((connection) => connection.close("catch_up")),
  });
  let isStopping = false;

  function admit(userId: string): void {
    if (isStopping || !listener.isListening()) {
      throw new ApiError(503, "unavailable", "Messages are unavailable. Try again soon.");
    }
    const wait = handshakeAllowance(userId);
    if (wait > 0) throw new TooManyRequestsError("You're connecting too often.", wait / 1000);
    if (connections.of(userId).length >= MAX_SOCKETS_PER_USER) {
      throw new TooManyRequestsError("Shelfpark is open in too many places. Close some.", 60);
    }
  }

  function serve(socket: WebSocket, viewer: Viewer, request: IncomingMessage): void {
    const connection = new Connection(socket, viewer, {
      log,
      pace: () => frameAllowance(viewer.id),
      answer: (text) => answerFrame(ctx, viewer.id, text),
    });
    connections.add(connection);
    // Access that ended during the handshake found no socket to close.
    authorizeUpgrade(ctx, request).catch((error: unknown) =>
      connection.close(error instanceof ApiError ? "access_ended" : "catch_up"),
    );
  }

  http.on("upgrade", async (request, stream, head) => {
    if (request.headers.upgrade?.toLowerCase() !== "websocket") {
      return ignoreUpgrade(http, request, head);
    }
    stream.on("error", () => stream.destroy());
    try {
      const viewer = await authorizeUpgrade(ctx, request);
      admit(viewer.id);
      sockets.handleUpgrade(request, stream, head, (socket) => serve(socket, viewer, request));
    } catch (error) {
      refuseUpgrade(stream, toRefusal(error, log));
    }
  });

  return {
    async stop() {
      isStopping = true;
      const open = connections.all();
      await Promise.all(open.map((connection) => connection.drain()));
      await listener.stop();
      await Promise.all(open.map((connection) => connection.flush()));
      for (const connection of open) connection.close("shutting_down");
      await Promise.all(open.map((connection) => connection.closed));
    },
  };
}
