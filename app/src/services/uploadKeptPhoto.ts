import type { MediaPurpose } from "@shelfpark/contract";
import { ApiError } from "../api/errors";
import { uploadPhoto } from "../api/media";
import type { Account } from "./account";
import { keptPhotoName } from "./collection/keptPhotos";

/** Takes the local key of a draft's photo, and gives the server's. */
export async function uploadKeptPhoto(
  { api, storage }: Account,
  purpose: MediaPurpose,
  key: string,
): Promise<string> {
  const photo = await storage.photos.open(keptPhotoName(key));
  if (!photo) throw new ApiError(400, "photo_lost", "The photo is gone from this device.");
  return uploadPhoto(api, purpose, photo.uri).finally(photo.close);
}
