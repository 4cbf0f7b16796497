import { z } from "zod";
import type { RouteTable } from "../core/route";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const PHOTO_EDGE = 1600;

const mediaPurposeSchema = z.enum(["car", "avatar", "chat", "board"]);
export type MediaPurpose = z.output<typeof mediaPurposeSchema>;

export const PHOTO_FILES = ["full.jpg", "medium.webp", "thumb.webp"] as const;
export type PhotoFile = (typeof PHOTO_FILES)[number];

export const mediaKeySchema = z.string().regex(/^[0-9a-f]{32}$/, "That isn't a photo's key.");

export const photoSchema = z.object({ key: z.string(), url: z.string(), thumbUrl: z.string() });
export type Photo = z.output<typeof photoSchema>;

export function photoUrl(serverUrl: string, key: string, file: PhotoFile): string {
  return `${serverUrl}/media/${key}/${file}`;
}

export function photoAt(serverUrl: string, key: string): Photo {
  return {
    key,
    url: photoUrl(serverUrl, key, "full.jpg"),
    thumbUrl: photoUrl(serverUrl, key, "thumb.webp"),
  };
}

export const mediaRoutes = {
  uploadMedia: {
    method: "POST",
    path: "/media",
    access: "active",
    summary: "Upload a photo",
    upload: { maxBytes: MAX_PHOTO_BYTES },
    body: z.strictObject({ purpose: mediaPurposeSchema }),
    response: z.object({ key: z.string() }),
    status: 201,
  },
  getMedia: {
    method: "GET",
    path: "/media/:key/:file",
    access: "public",
    summary: "Fetch a photo by its unguessable key; a chat image also needs its signature",
    params: z.object({ key: mediaKeySchema, file: z.enum(PHOTO_FILES) }),
    query: z.object({ signature: z.string().max(500).optional() }),
    download: true,
  },
  deleteMedia: {
    method: "DELETE",
    path: "/media/:key",
    access: "active",
    summary: "Delete one's own unattached upload",
    params: z.object({ key: mediaKeySchema }),
  },
} as const satisfies RouteTable;
