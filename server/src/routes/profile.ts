import { routes } from "@shelfpark/contract";
import { createProfile, getMe, updateProfile } from "../services/accounts/profile";
import { handle, type Handler } from "./handle";

export const profileHandlers: Handler[] = [
  handle(routes.createProfile, (ctx, { viewer, body }) => createProfile(ctx, viewer.id, body)),
  handle(routes.getMe, (ctx, { viewer }) => getMe(ctx, viewer.id)),
  handle(routes.updateMe, (ctx, { viewer, body }) => updateProfile(ctx, viewer.id, body)),
];
