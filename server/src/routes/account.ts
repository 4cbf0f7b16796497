import { routes } from "@shelfpark/contract";
import { deleteAccount } from "../services/accounts/accountDeletion";
import { listDevices } from "../services/accounts/devices";
import { endSessions } from "../services/accounts/sessions";
import { handle, type Handler } from "./handle";

export const accountHandlers: Handler[] = [
  handle(routes.getPolicies, ({ settings }) => ({
    termsUrl: settings.TERMS_URL ?? null,
    privacyUrl: settings.PRIVACY_URL ?? null,
    supportUrl: settings.SUPPORT_URL ?? null,
    minimumAge: settings.MINIMUM_AGE,
  })),
  handle(routes.listSessions, (ctx, { viewer, query }) => listDevices(ctx, viewer, query)),
  handle(routes.endSession, ({ db }, { viewer, params }) => endSessions(db, viewer.id, params.id)),
  handle(routes.endAllSessions, ({ db }, { viewer }) => endSessions(db, viewer.id)),
  handle(routes.deleteMe, (ctx, { viewer }) => deleteAccount(ctx, viewer.id)),
];
