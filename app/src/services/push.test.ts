import { expect, test, vi } from "vitest";
import type { PushService } from "./appServices";
import { startPush } from "./push";

const settled = () => new Promise((resolve) => setImmediate(() => resolve(undefined)));

function start(requestPermission: PushService["requestPermission"]) {
  const unregister = vi.fn();
  const stopListening = vi.fn();
  const register = vi.fn(async () => unregister);
  const stop = startPush(
    { requestPermission, register, onReceive: () => stopListening },
    "ann",
    vi.fn(),
  );
  return { register, unregister, stopListening, stop };
}

test("a granted device is registered until its user signs out", async () => {
  const { register, unregister, stopListening, stop } = start(async () => true);
  await settled();
  expect(register).toHaveBeenCalledExactlyOnceWith("ann");
  expect(unregister).not.toHaveBeenCalled();

  stop();
  await settled();
  expect(unregister).toHaveBeenCalledOnce();
  expect(stopListening).toHaveBeenCalledOnce();
});

test.each([
  ["is denied", async () => false],
  ["can't be asked for", () => Promise.reject(new Error("No push service"))],
])("nothing is registered when permission %s", async (_, requestPermission) => {
  const { register } = start(requestPermission);
  await settled();
  expect(register).not.toHaveBeenCalled();
});

test("a user who signs out before answering isn't registered", async () => {
  const { register, stop } = start(async () => true);
  stop();
  await settled();
  expect(register).not.toHaveBeenCalled();
});
