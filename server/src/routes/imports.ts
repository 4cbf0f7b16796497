import { routes } from "@shelfpark/contract";
import { createImport } from "../services/importing/commit";
import { previewImport } from "../services/importing/preview";
import { listImports, undoImport } from "../services/importing/undo";
import { handle, type Handler } from "./handle";

export const importHandlers: Handler[] = [
  handle(routes.previewImport, (ctx, { viewer, body, file }) =>
    file.withBytes((bytes) => previewImport(ctx, viewer.id, bytes, body.options)),
  ),
  handle(routes.createImport, (ctx, { viewer, body, file }) =>
    file.withBytes((bytes) =>
      createImport(ctx, viewer.id, { name: file.name, bytes }, body.options),
    ),
  ),
  handle(routes.listImports, (ctx, { viewer }) => listImports(ctx, viewer.id)),
  handle(routes.undoImport, (ctx, { viewer, params }) => undoImport(ctx, viewer.id, params.id)),
];
