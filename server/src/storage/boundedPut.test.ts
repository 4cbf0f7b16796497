import { EventEmitter, once } from "node:events";
import { expect, test } from "vitest";
import { boundedPut } from "./boundedPut";
import { StoreError } from "./photoStore";

test("a store that hangs is given 64 MB, and no more until it answers", async () => {
  const store = new EventEmitter();
  const answer = once(store, "back").then(() => undefined);
  const put = boundedPut(() => answer);
  const putHalf = () => put("key", "full.jpg", Buffer.alloc(32_000_000));

  const waiting = [putHalf(), putHalf()];
  await expect(putHalf()).rejects.toThrow(StoreError);

  store.emit("back");
  await Promise.all(waiting);
  await expect(putHalf()).resolves.toBeUndefined();
});
