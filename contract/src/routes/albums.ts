import { z } from "zod";
import { pageOf } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { textSchema } from "../core/text";

/** An album without its cars. On a device, each car names its albums. */
export const albumInfoSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  kind: z.enum(["wishlist", "favorites", "display", "custom"]),
  createdAt: timestampSchema,
});
export type AlbumInfo = z.output<typeof albumInfoSchema>;

const albumSchema = albumInfoSchema.extend({ carIds: z.array(idSchema) });
export type Album = z.output<typeof albumSchema>;

export const albumNameSchema = z.strictObject({ name: textSchema("Album name", 1, 60) });

export const albumRoutes = {
  listAlbums: {
    method: "GET",
    path: "/albums",
    access: "collector",
    summary: "List one's own albums",
    response: pageOf(albumSchema),
  },
  createAlbum: {
    method: "POST",
    path: "/albums",
    access: "collector",
    summary: "Create an album; the same id again returns the same album",
    body: albumNameSchema.extend({ id: idSchema.optional() }),
    response: albumSchema,
    status: 201,
  },
  renameAlbum: {
    method: "PATCH",
    path: "/albums/:id",
    access: "collector",
    summary: "Rename an album",
    params: idParams,
    body: albumNameSchema,
    response: albumSchema,
  },
  deleteAlbum: {
    method: "DELETE",
    path: "/albums/:id",
    access: "collector",
    summary: "Delete a custom album and keep its cars",
    params: idParams,
  },
} as const satisfies RouteTable;
