import { routes, type MediaPurpose } from "@shelfpark/contract";
import type { ApiClient } from "../api/client";
import { ApiError } from "../api/errors";
import { keptPhotoName } from "./collection/localKeys";
import type { Storage } from "./storage/storage";

/** Takes a photo's local key, and gives the server's. */
export async function uploadKeptPhoto(
  { api, storage }: { api: ApiClient; storage: Storage },
  purpose: MediaPurpose,
  key: string,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const photo = await storage.photos.open(keptPhotoName(key));
  if (!photo)
    throw new ApiError(400, "photo_lost", "A photo is gone from this device. Replace it.");
  const file = await storage.filePart(photo.uri).finally(photo.close);
  return (await api.call(routes.uploadMedia, { body: { purpose }, file, onProgress })).key;
}
