import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import {
  serverFrameSchema,
  SOCKET_PATH,
  type SendFrame,
  type ServerFrame,
  type ServerFrameOf,
} from "@shelfpark/contract";
import { WebSocket } from "ws";

export function socketUrl(serverUrl: string) {
  return serverUrl.replace(/^http/, "ws") + SOCKET_PATH;
}

/** Opens /ws as an outside program would. A refusal rejects with its HTTP status in the message. */
export async function openSocket(serverUrl: string, accessToken: string) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const raw = new WebSocket(socketUrl(serverUrl), { headers });
  /** What has arrived and has not been taken by `next`. Each frame must fit the contract. */
  const frames: ServerFrame[] = [];
  const changes = new EventEmitter().setMaxListeners(0);
  const closed = new Promise<number>((resolve) => raw.once("close", resolve));
  raw.on("message", (data) => frames.push(serverFrameSchema.parse(JSON.parse(String(data)))));
  for (const event of ["message", "close", "error"]) raw.on(event, () => changes.emit("change"));
  await once(raw, "open");

  async function take(matches: (frame: ServerFrame) => boolean) {
    for (;;) {
      const index = frames.findIndex(matches);
      if (index >= 0) return frames.splice(index, 1)[0]!;
      if (raw.readyState === raw.CLOSED) throw new Error(`The socket closed with ${await closed}`);
      await once(changes, "change");
    }
  }

  const send = (frame: unknown) => raw.send(JSON.stringify(frame));

  /** Takes the oldest frame of a type, waiting for one if need be. */
  const next = <Type extends ServerFrame["type"]>(type: Type) =>
    take((frame) => frame.type === type) as Promise<ServerFrameOf<Type>>;

  /** Sends a message, and takes its acknowledgement or its error. */
  function attempt(conversationId: string, fields: Record<string, unknown>) {
    const sent = { type: "message.send", id: randomUUID(), conversationId, ...fields };
    send(sent);
    return take(
      (frame) =>
        (frame.type === "message.new" && frame.message.id === sent.id) ||
        (frame.type === "error" && frame.id === sent.id),
    );
  }

  return {
    raw,
    frames,
    /** Gives the close code. */
    closed,
    send,
    next,
    attempt,

    /** A message that must go through. */
    async say(conversationId: string, content: string | Partial<SendFrame>) {
      const fields = typeof content === "string" ? { text: content } : content;
      const reply = await attempt(conversationId, fields);
      if (reply.type !== "message.new") throw new Error(JSON.stringify(reply));
      return reply.message;
    },

    /** Resolves once the server has handled every frame sent so far. */
    async settle() {
      send({ type: "ping" });
      await next("pong");
    },

    async close() {
      raw.close();
      await closed;
    },
  };
}
