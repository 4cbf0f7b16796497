import { routes } from "@shelfpark/contract";
import { createImport } from "../services/importing/commit";
import { previewImport } from "../services/importing/preview";
import { listImports, undoImport } from "../services/importing/undo";
import { handle, type Handler } from "./handle";

export const importHandlers: Handler[] = [
  handle(routes.previewImport, (ctx, { viewer, body, file }) =>
    previewImport(ctx, viewer.id, file.buffer, body.options),
  ),
  handle(routes.createImport, (ctx, { viewer, body, file }) =>
    createImport(ctx, viewer.id, { name: file.originalname, bytes: file.buffer }, body.options),
  ),
  handle(routes.listImports, (ctx, { viewer }) => listImports(ctx, viewer.id)),
  handle(routes.undoImport, (ctx, { viewer, params }) => undoImport(ctx, viewer.id, params.id)),
];
