import { randomBytes } from "node:crypto";
import { PHOTO_FILES, type MediaPurpose } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { ApiError, NotFoundError, TooManyRequestsError } from "../../errors";
import { enqueue, type Job } from "../../jobs/job";
import {
  claimMedia,
  countUnattached,
  deleteMediaRows,
  insertMedia,
  lockMedia,
  lockStaleUploads,
  type MediaHolder,
} from "../../models/media/media";
import type { PhotoFiles } from "./images";

// Room for the photos of 500 cars, all sent before the first car.
const MAX_UNATTACHED = 3000;
const SWEEP_BATCH = 500;

const KEY_FIELDS: Record<MediaPurpose, string> = {
  car: "photoKeys",
  avatar: "avatarKey",
  chat: "imageKey",
  board: "photoKeys",
};

export async function storeUpload(
  ctx: Context,
  ownerId: string,
  purpose: MediaPurpose,
  render: () => Promise<PhotoFiles>,
): Promise<{ key: string }> {
  if ((await countUnattached(ctx.db, ownerId)) >= MAX_UNATTACHED) {
    throw new TooManyRequestsError("Too many of your photos are unused. Try again later.", 3600);
  }
  const files = await render();
  const key = randomBytes(16).toString("hex");
  // The row comes first, so that the sweep finds the files of an upload that died halfway.
  await insertMedia(ctx.db, { key, ownerId, purpose });
  await Promise.all(PHOTO_FILES.map((file) => ctx.photos.put(key, file, files[file])));
  return { key };
}

/** Refuses a key that is someone else's, made for another purpose, in use, or swept. */
export async function attachMedia(
  tx: Transaction,
  holder: MediaHolder,
  keys: string[],
): Promise<void> {
  if (keys.length === 0 || (await claimMedia(tx, holder, keys)) === keys.length) return;
  const message = "A photo is missing or already in use. Add it again.";
  throw new ApiError(400, "photo_missing", message, { [KEY_FIELDS[holder.purpose]]: message });
}

export const deletePhotoFilesJob: Job<{ keys: string[] }> = {
  name: "deletePhotoFiles",
  async run({ photos }, { keys }) {
    for (const key of keys) await photos.remove(key);
  },
};

/** The photos stop opening when the transaction commits, and a job then deletes their files. */
export async function discardMedia(tx: Transaction, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await deleteMediaRows(tx, keys);
  await enqueue(tx, deletePhotoFilesJob, { keys });
}

export async function deleteUpload({ db }: Context, ownerId: string, key: string): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const media = await lockMedia(tx, key);
    if (!media) return;
    if (media.ownerId !== ownerId) throw new NotFoundError("photo");
    if (media.attachedTo) throw new ApiError(409, "photo_in_use", "This photo is still in use.");
    await discardMedia(tx, [key]);
  });
}

export async function sweepUploads({ db }: Context): Promise<void> {
  let swept: number;
  do {
    swept = await db.transaction().execute(async (tx) => {
      const keys = await lockStaleUploads(tx, SWEEP_BATCH);
      await discardMedia(tx, keys);
      return keys.length;
    });
  } while (swept === SWEEP_BATCH);
}
