import { StoreError, type PhotoStore } from "./photoStore";

const MAX_WAITING_BYTES = 64_000_000;

/** Files wait in memory until the store has them, so a store that hangs is given only so many. */
export function boundedPut(put: PhotoStore["put"]): PhotoStore["put"] {
  let waitingBytes = 0;
  return async (key, file, bytes) => {
    if (waitingBytes >= MAX_WAITING_BYTES) throw new StoreError("too many files wait for it");
    waitingBytes += bytes.length;
    await put(key, file, bytes).finally(() => (waitingBytes -= bytes.length));
  };
}
