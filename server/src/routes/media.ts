import { routes } from "@shelfpark/contract";
import { renderPhoto } from "../services/media/images";
import { deleteUpload, storeUpload } from "../services/media/media";
import { openPhoto } from "../services/media/photoAccess";
import { handle, type Handler } from "./handle";

export const mediaHandlers: Handler[] = [
  handle(routes.uploadMedia, (ctx, { viewer, body, file }) =>
    storeUpload(ctx, viewer.id, body.purpose, () => file.withBytes(renderPhoto)),
  ),
  handle(routes.getMedia, async (ctx, { params, query, response }) => {
    const photo = await openPhoto(ctx, params.key, params.file, query.signature);
    const caching = photo.isPublic
      ? "public, max-age=31536000, immutable"
      : "private, max-age=3600";
    response.set("Cache-Control", caching).type(photo.file).send(photo.bytes);
  }),
  handle(routes.deleteMedia, (ctx, { viewer, params }) => deleteUpload(ctx, viewer.id, params.key)),
];
