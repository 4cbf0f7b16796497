import type { PhotoFile } from "@shelfpark/contract";
import type { Context } from "../../context";
import { upsertHiddenCopy } from "../../models/media/hiddenMedia";
import { selectHeldPhotoKeys } from "../../models/moderation/reports";
import { keyedHash } from "../accounts/tokens";

const SHOWN_TO_ADMINS: PhotoFile[] = ["full.jpg", "thumb.webp"];

/** The same for every report on a photo, and nothing that its owner could work out. */
function copyKeyOf({ secret }: Context, key: string): string {
  return Buffer.from(keyedHash(secret, "reported", key), "base64url").toString("hex", 0, 16);
}

/** False if the photo was deleted meanwhile. */
async function copyPhoto({ db, photos }: Context, key: string, copyKey: string): Promise<boolean> {
  if (!(await upsertHiddenCopy(db, key, copyKey))) return false;
  for (const file of SHOWN_TO_ADMINS) {
    const bytes = await photos.get(key, file);
    if (!bytes) return false;
    await photos.put(copyKey, file, bytes);
  }
  return true;
}

/** Gives the keys of copies that outlive their author's deleting the photos. */
export async function copyReportedPhotos(
  ctx: Context,
  targetId: string,
  keys: string[],
): Promise<string[]> {
  if (keys.length === 0) return [];
  const held = await selectHeldPhotoKeys(ctx.db, targetId);
  const copies = keys.map(async (key) => {
    const copyKey = copyKeyOf(ctx, key);
    return held.includes(copyKey) || (await copyPhoto(ctx, key, copyKey)) ? [copyKey] : [];
  });
  return (await Promise.all(copies)).flat();
}
