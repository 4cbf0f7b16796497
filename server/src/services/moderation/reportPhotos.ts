import type { PhotoFile } from "@shelfpark/contract";
import type { Context } from "../../context";
import { upsertHiddenCopies, type PhotoCopy } from "../../models/media/hiddenMedia";
import { selectHeldPhotoKeys } from "../../models/moderation/reports";
import { keyedHash } from "../accounts/tokens";

const SHOWN_TO_ADMINS: PhotoFile[] = ["full.jpg", "thumb.webp"];

/** The same for every report on a photo, and nothing that its owner could work out. */
function copyKeyOf({ secret }: Context, key: string): string {
  return Buffer.from(keyedHash(secret, "reported", key), "base64url").toString("hex", 0, 16);
}

/** False if the photo was deleted meanwhile. */
async function copyPhoto({ photos }: Context, { key, copyKey }: PhotoCopy): Promise<boolean> {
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
  const held = new Set(await selectHeldPhotoKeys(ctx.db, targetId));
  const copies = keys.map((key) => ({ key, copyKey: copyKeyOf(ctx, key) }));
  const missing = copies.filter(({ copyKey }) => !held.has(copyKey));
  const registered = await upsertHiddenCopies(ctx.db, missing);
  await Promise.all(
    missing.map(async (copy) => {
      const isCopied = registered.includes(copy.copyKey) && (await copyPhoto(ctx, copy));
      if (isCopied) held.add(copy.copyKey);
    }),
  );
  return copies.map(({ copyKey }) => copyKey).filter((copyKey) => held.has(copyKey));
}
