import { randomBytes } from "node:crypto";
import { SetupError } from "../errors";
import type { Settings } from "../settings";
import { boundedPut } from "./boundedPut";
import { createFolderStore } from "./folderStore";
import { StoreError, type PhotoStore } from "./photoStore";

function fail(cause: unknown): never {
  throw new StoreError(cause);
}

/** Opens the store that the settings name, and shows that it can be written to. */
export async function openPhotoStore(settings: Settings): Promise<PhotoStore> {
  // The S3 client takes tens of megabytes, so only those who use it load it.
  const store = settings.S3_BUCKET
    ? (await import("./s3Store")).createS3Store(settings)
    : createFolderStore(settings.MEDIA_DIR);

  const probe = randomBytes(16).toString("hex");
  try {
    await store.put(probe, "thumb.webp", Buffer.from("probe"));
    await store.remove(probe);
  } catch (cause) {
    const names = settings.S3_BUCKET ? "the S3 settings" : "MEDIA_DIR";
    throw new SetupError(`Can't store photos (${String(cause)}): check ${names}.`, { cause });
  }

  return {
    put: boundedPut((key, file, bytes) => store.put(key, file, bytes).catch(fail)),
    get: (key, file) => store.get(key, file).catch(fail),
    remove: (key) => store.remove(key).catch(fail),
  };
}
