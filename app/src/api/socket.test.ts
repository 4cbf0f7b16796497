import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Socket } from "./socket";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

const newLine = () => ({
  dialedAt: Date.now(),
  send: vi.fn(),
  close: vi.fn(),
  onopen() {},
  onclose() {},
  onmessage: vi.fn(),
});

async function startSocket() {
  const lines: ReturnType<typeof newLine>[] = [];
  const checkAccess = vi.fn(async () => {});
  const socket = new Socket({
    checkAccess,
    async dial() {
      lines.push(newLine());
      return lines.at(-1) as unknown as WebSocket;
    },
  });
  socket.start();
  await vi.advanceTimersByTimeAsync(0);
  return { socket, lines, checkAccess };
}

test.each([
  [0, [250, 500, 1000, 2000, 4000, 7500, 7500]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])("with a draw of %d, refusals are retried after %j ms", async (draw, delays) => {
  vi.spyOn(Math, "random").mockReturnValue(draw);
  const { lines, checkAccess } = await startSocket();
  for (const delay of delays) {
    const refused = lines.at(-1)!;
    refused.onclose();
    await vi.advanceTimersByTimeAsync(delay);
    expect(lines.at(-1)!.dialedAt - refused.dialedAt).toBe(delay);
  }
  expect(checkAccess).toHaveBeenCalledTimes(delays.length);
});

test("a quiet line is kept while it answers pings, and replaced once it doesn't", async () => {
  const { socket, lines } = await startSocket();
  const line = lines[0]!;
  line.onopen();
  await vi.advanceTimersByTimeAsync(25_000);
  expect(line.send.mock.calls).toEqual([['{"type":"ping"}']]);
  line.onmessage({ data: '{"type":"pong"}' });

  await vi.advanceTimersByTimeAsync(34_999);
  expect(socket.isConnected).toBe(true);
  await vi.advanceTimersByTimeAsync(1001);
  expect([socket.isConnected, line.close.mock.calls.length, lines.length]).toEqual([false, 1, 2]);
});

test("once stopped it dials no more, whichever step it was at", async () => {
  const { socket, lines } = await startSocket();
  lines[0]!.onclose();
  socket.stop();
  await vi.runAllTimersAsync();
  expect(lines).toHaveLength(1);

  socket.start();
  socket.stop();
  await vi.runAllTimersAsync();
  expect(lines.map(({ close }) => close.mock.calls.length)).toEqual([1, 1]);
});
