import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { pino } from "pino";
import { afterAll, afterEach, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket, WebSocketServer, type ClientOptions } from "ws";
import type { Viewer } from "../context";
import { createAllowance } from "./allowance";
import { Connection } from "./connection";

const server = new WebSocketServer({ host: "127.0.0.1", port: 0, autoPong: false });
await once(server, "listening");
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const frameSaying = (message: string) =>
  ({ type: "error", status: 400, error: { code: "test", message } }) as const;

async function connect(options: ClientOptions = {}, pace = () => 0) {
  const client = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`, options);
  onTestFinished(() => client.terminate());
  const [[socket]] = await Promise.all([once(server, "connection"), once(client, "open")]);
  const heard: string[] = [];
  client.on("message", (data) => heard.push(JSON.parse(String(data)).error.message));
  const connection = new Connection(socket, {} as Viewer, {
    log: pino({ level: "silent" }),
    pace,
    answer: async (text) => frameSaying(text),
  });
  const hear = async (count: number) => {
    while (heard.length < count) await once(client, "message");
    return heard;
  };
  return { client, socket: socket as WebSocket, connection, hear };
}

test("a frame that is slow to load keeps its place, and one that fails closes the socket", async () => {
  const { client, connection, hear } = await connect();
  connection.send(new Promise((resolve) => setImmediate(resolve, frameSaying("slow"))));
  connection.send(Promise.resolve(undefined));
  connection.send(frameSaying("quick"));
  connection.send(Promise.reject(new Error("The database is away")));
  connection.send(frameSaying("after the gap"));
  expect((await once(client, "close"))[0]).toBe(1013);
  expect(await hear(0)).toEqual(["slow", "quick"]);
});

test("a client that stops reading is dropped with about a megabyte unsent", async () => {
  const { client, socket, connection } = await connect();
  client.pause();
  while (socket.readyState === socket.OPEN) {
    expect(socket.bufferedAmount).toBeLessThan(1_100_000);
    connection.send(frameSaying("x".repeat(8000)));
    await connection.flush();
  }
  await connection.closed;
});

test("a client that answers heartbeats stays, and one that doesn't is dropped", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const alive = await connect();
  const dead = await connect({ autoPong: false });
  vi.advanceTimersByTime(30_000);
  await once(alive.socket, "pong");
  vi.advanceTimersByTime(30_000);
  await dead.connection.closed;
  expect(alive.socket.readyState).toBe(WebSocket.OPEN);
});

test("frames past the allowance wait for the next window, and stop the reading", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "performance"] });
  const allowance = createAllowance(30);
  const { client, socket, hear } = await connect({}, () => allowance("ann"));
  const texts = Array.from({ length: 60 }, (_, index) => String(index));
  for (const text of texts) client.send(text);

  while (!socket.isPaused) await once(socket, "message");
  expect(await hear(30)).toHaveLength(30);
  expect(allowance("bob")).toBe(0);
  vi.advanceTimersByTime(10_000);
  expect(await hear(60)).toEqual(texts);
  expect(socket.isPaused).toBe(false);
});
