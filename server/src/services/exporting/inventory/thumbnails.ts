import pLimit from "p-limit";
import sharp from "sharp";
import type { PhotoStore } from "../../../storage/photoStore";

/** In points. */
export const THUMBNAIL = { width: 56, height: 42 } as const;
const PIXELS_PER_POINT = 4;

// Leaves half of Node's threads to other users' uploads and photos.
const twoAtATime = pLimit(2);

/** As a JPEG, since a PDF can't hold the stored WebP. */
export async function loadThumbnail(
  photos: PhotoStore,
  key: string | undefined,
): Promise<Buffer | undefined> {
  const stored = key && (await photos.get(key, "thumb.webp"));
  if (!stored) return undefined;
  const { width, height } = THUMBNAIL;
  return twoAtATime(() =>
    sharp(stored)
      .resize(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT, { fit: "inside" })
      .jpeg({ quality: 70 })
      .toBuffer(),
  );
}
