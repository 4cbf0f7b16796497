import { photoAt, type Photo, type PhotoFile } from "@shelfpark/contract";
import jwt from "jsonwebtoken";
import type { Context } from "../../context";
import { NotFoundError } from "../../errors";
import { findMedia } from "../../models/media/media";

const HOUR_SECONDS = 3600;

export function publicPhoto({ settings }: Context, key: string): Photo {
  return photoAt(settings.PUBLIC_URL, key);
}

/** For a chat image or a hidden photo. Opens for one to two hours. */
export function signedPhoto(ctx: Context, key: string): Photo {
  // Ending on the hour keeps the address the same for a while, so that clients can cache it.
  const exp = (Math.floor(Date.now() / 1000 / HOUR_SECONDS) + 2) * HOUR_SECONDS;
  const signature = jwt.sign({ exp }, ctx.secret, {
    subject: key,
    audience: "photo",
    noTimestamp: true,
  });
  const { url, thumbUrl } = publicPhoto(ctx, key);
  return {
    key,
    url: `${url}?signature=${signature}`,
    thumbUrl: `${thumbUrl}?signature=${signature}`,
  };
}

function isSigned({ secret }: Context, key: string, signature = ""): boolean {
  try {
    jwt.verify(signature, secret, { algorithms: ["HS256"], subject: key, audience: "photo" });
    return true;
  } catch {
    return false;
  }
}

interface StoredFile {
  file: PhotoFile;
  bytes: Buffer;
}

async function readStored(ctx: Context, key: string, file: PhotoFile): Promise<StoredFile> {
  const bytes = await ctx.photos.get(key, file);
  if (bytes) return { file, bytes };
  // A photo in the first format has no medium size, and nor has a report's copy.
  if (file === "medium.webp") return readStored(ctx, key, "full.jpg");
  throw new NotFoundError("photo");
}

export async function openPhoto(
  ctx: Context,
  key: string,
  file: PhotoFile,
  signature: string | undefined,
): Promise<StoredFile & { isPublic: boolean }> {
  const media = await findMedia(ctx.db, key);
  if (!media) throw new NotFoundError("photo");
  const isPublic = media.purpose !== "chat" && !media.hidden;
  if (!isPublic && !isSigned(ctx, key, signature)) throw new NotFoundError("photo");
  return { ...(await readStored(ctx, key, file)), isPublic };
}
