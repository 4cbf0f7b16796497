import type { MediaPurpose } from "@shelfpark/contract";
import type { Context } from "@shelfpark/server/context";
import { renderPhoto } from "@shelfpark/server/services/media/images";
import { storeUpload } from "@shelfpark/server/services/media/media";
import { photograph, type Scene } from "./pictures/scenes";

/** Gives the key of the scene's photo. */
export async function uploadScene(
  ctx: Context,
  ownerId: string,
  purpose: MediaPurpose,
  scene: Scene,
): Promise<string> {
  return (await storeUpload(ctx, ownerId, purpose, () => photograph(scene).then(renderPhoto))).key;
}
