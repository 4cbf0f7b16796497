import { routes } from "@shelfpark/contract";
import { createAlbum, deleteAlbum, listAlbums, renameAlbum } from "../services/cars/albums";
import { handle, type Handler } from "./handle";

export const albumHandlers: Handler[] = [
  handle(routes.listAlbums, (ctx, { viewer }) => listAlbums(ctx, viewer.id)),
  handle(routes.createAlbum, (ctx, { viewer, body }) => createAlbum(ctx, viewer.id, body)),
  handle(routes.renameAlbum, (ctx, { viewer, params, body }) =>
    renameAlbum(ctx, viewer.id, params.id, body.name),
  ),
  handle(routes.deleteAlbum, (ctx, { viewer, params }) => deleteAlbum(ctx, viewer.id, params.id)),
];
