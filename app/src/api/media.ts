import { routes, type MediaPurpose } from "@shelfpark/contract";
import { filePart } from "../services/platform/fileParts";
import type { ApiClient } from "./client";

export async function uploadPhoto(
  api: ApiClient,
  purpose: MediaPurpose,
  uri: string,
): Promise<string> {
  const { key } = await api.call(routes.uploadMedia, {
    body: { purpose },
    file: await filePart(uri),
  });
  return key;
}
