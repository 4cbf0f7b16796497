import { EventEmitter } from "node:events";
import { setImmediate as settle } from "node:timers/promises";
import type { SendFrame } from "@shelfpark/contract";
import { expect, test, vi } from "vitest";
import { ApiError } from "../../api/errors";
import { createLock } from "../../utils/lock";
import type { Storage } from "../storage/storage";
import { openStoredValues } from "../storage/storedValues";
import { keepSendingMessages, OUTBOX, type OutboxParts, type UnsentMessage } from "./outbox";

function startOutbox(messages: Partial<UnsentMessage>[]) {
  const storage = { lock: createLock, readOne: async () => {}, write: async () => {} };
  const values = openStoredValues(storage as unknown as Storage);
  void values.set(
    OUTBOX,
    messages.map((message) => ({ conversationId: "chat", ...message })),
  );
  const events = new EventEmitter();
  const sent: SendFrame[] = [];
  const uploadPhoto = vi.fn(async (key: string) => `uploaded ${key}`);
  const socket = {
    isConnected: false,
    send: (frame: SendFrame) => sent.push(frame),
    on(type: string, listener: () => void) {
      events.on(type, listener);
      return () => events.off(type, listener);
    },
  };
  const parts = {
    socket,
    values,
    uploadPhoto,
    api: { call: async () => {} },
    wait: async () => {},
  };
  keepSendingMessages(parts as unknown as OutboxParts);

  async function hear(type: string, frame?: object) {
    if (!frame) socket.isConnected = type === "connected";
    events.emit(type, frame);
    await settle();
  }
  return {
    sent,
    uploadPhoto,
    hear,
    unsent: () => values.get(OUTBOX),
    acknowledge: (id: string) => hear("message.new", { message: { id } }),
    refuse: (id: string, status: number) =>
      hear("error", { id, status, error: { message: "No." } }),
  };
}

test("a message is resent on each new line until acknowledged, and none overtakes it", async () => {
  const outbox = startOutbox([{ id: "a", photoKey: "photo" }, { id: "b" }]);
  for (let cuts = 0; cuts < 5; cuts++) {
    await outbox.hear("connected");
    await outbox.hear("disconnected");
  }
  await outbox.hear("connected");
  await outbox.acknowledge("a");
  await outbox.acknowledge("b");

  expect(outbox.sent.map(({ id }) => id).join("")).toBe("aaaaaab");
  expect(outbox.sent[5]).toEqual({
    type: "message.send",
    id: "a",
    conversationId: "chat",
    imageKey: "uploaded photo",
  });
  expect(outbox.uploadPhoto).toHaveBeenCalledOnce();
  expect(outbox.unsent()).toEqual([]);
});

test("a refusal fails a message at once and a fault after three retries; the rest go on", async () => {
  const outbox = startOutbox([{ id: "a" }, { id: "b" }, { id: "c", photoKey: "p" }, { id: "d" }]);
  outbox.uploadPhoto.mockRejectedValue(new ApiError(503, "unavailable", "Away."));
  await outbox.hear("connected");
  await outbox.refuse("a", 403);
  for (let tries = 0; tries < 4; tries++) await outbox.refuse("b", 500);
  await outbox.acknowledge("d");

  expect(outbox.sent.map(({ id }) => id).join("")).toBe("abbbbd");
  expect(outbox.uploadPhoto).toHaveBeenCalledTimes(4);
  expect(outbox.unsent()).toMatchObject([
    { id: "a", failure: "No." },
    { id: "b", failure: expect.any(String) },
    { id: "c", failure: expect.any(String) },
  ]);
});
