import { MAX_PHOTO_PIXELS, PHOTO_EDGE, type PhotoFile } from "@shelfpark/contract";
import pLimit from "p-limit";
import sharp, { type Metadata } from "sharp";
import { ApiError, InputError } from "../../errors";

export type PhotoFiles = Record<PhotoFile, Buffer>;

const THUMB_EDGE = 480;
/** Fills a phone's width at three pixels to the point. */
const MEDIUM_WIDTH = 1080;
const FORMATS = new Set(["jpeg", "png", "webp"]);

// A camera's JPEG is shrunk as it is decoded, in strips. Anything else takes far more memory, and
// a progressive or WebP one is held whole, at up to two bytes a sample.
const MAX_DECODED_BYTES = 160_000_000;
const oneAtATime = pLimit(1);

// Resizing holds hundreds of whole rows, and only a PNG's are not shrunk as they are decoded.
function maxEdgeOf({ format, depth }: Metadata): number {
  if (format !== "png") return 16_384;
  return depth === "uchar" ? 8192 : 4096;
}

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);
// Each further thread on a photo would hold buffers of its own.
sharp.concurrency(1);

function refuseAsUnreadable(): never {
  throw new InputError({ file: "That file isn't a photo we can read. Use a JPEG, PNG or WebP." });
}

function refuseAsTooLarge(message: string): never {
  throw new ApiError(413, "too_large", message, { file: message });
}

async function resize(upload: Buffer): Promise<PhotoFiles> {
  const within = { fit: "inside", withoutEnlargement: true } as const;
  const full = await sharp(upload, { autoOrient: true, failOn: "error" })
    .resize(PHOTO_EDGE, PHOTO_EDGE, within)
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseAsUnreadable);
  const shrink = (width: number, height: number): Promise<Buffer> =>
    sharp(full).resize(width, height, within).webp({ quality: 75, effort: 2 }).toBuffer();
  return {
    "full.jpg": full,
    "medium.webp": await shrink(MEDIUM_WIDTH, PHOTO_EDGE),
    "thumb.webp": await shrink(THUMB_EDGE, THUMB_EDGE),
  };
}

/** Turns an upload into upright files with no metadata: sharp writes none unless asked. */
export async function renderPhoto(upload: Buffer): Promise<PhotoFiles> {
  if (upload.length === 0) refuseAsUnreadable();
  // Reads the header alone, so a huge image is refused before any pixel is decoded.
  const header = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (!FORMATS.has(header.format)) refuseAsUnreadable();
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    refuseAsTooLarge(`A photo can be up to ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  }

  const maxEdge = maxEdgeOf(header);
  if (Math.max(header.width, header.height) > maxEdge) {
    refuseAsTooLarge(`In this format, a photo can be up to ${maxEdge} pixels wide or high.`);
  }

  if (header.format === "jpeg" && !header.isProgressive) return resize(upload);

  const isHeavy = header.isProgressive || header.format === "webp";
  if (isHeavy && header.width * header.height * header.channels * 2 > MAX_DECODED_BYTES) {
    refuseAsTooLarge(
      "That photo is too large in this format. Save it smaller, or as a plain JPEG.",
    );
  }
  return oneAtATime(() => resize(upload));
}
