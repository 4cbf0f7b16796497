import { routes } from "@shelfpark/contract";
import {
  addManufacturer,
  addScale,
  approveRequest,
  rejectRequest,
  setManufacturerActive,
} from "../services/catalog/catalogAdmin";
import {
  listOwnRequests,
  listRequestQueue,
  requestManufacturer,
} from "../services/catalog/manufacturerRequests";
import { handle, type Handler } from "./handle";

export const manufacturerRequestHandlers: Handler[] = [
  handle(routes.requestManufacturer, (ctx, { viewer, body }) =>
    requestManufacturer(ctx, viewer.id, body),
  ),
  handle(routes.listManufacturerRequests, (ctx, { viewer, query }) =>
    listOwnRequests(ctx, viewer.id, query),
  ),
  handle(routes.listRequestQueue, (ctx, { query }) => listRequestQueue(ctx, query)),
  handle(routes.approveRequest, (ctx, { viewer, params, body }) =>
    approveRequest(ctx, viewer.id, params.id, body),
  ),
  handle(routes.rejectRequest, (ctx, { viewer, params }) =>
    rejectRequest(ctx, viewer.id, params.id),
  ),
  handle(routes.addManufacturer, (ctx, { viewer, body }) => addManufacturer(ctx, viewer.id, body)),
  handle(routes.setManufacturerActive, (ctx, { viewer, params, body }) =>
    setManufacturerActive(ctx, viewer.id, params.id, body.active),
  ),
  handle(routes.addScale, (ctx, { viewer, body }) => addScale(ctx, viewer.id, body.ratio)),
];
