import { routes } from "@shelfpark/contract";
import { endSessions, refreshSession } from "../services/accounts/sessions";
import { requestCode, signIn } from "../services/accounts/signIn";
import { handle, type Handler } from "./handle";

export const authHandlers: Handler[] = [
  handle(routes.requestCode, (ctx, { body, client }) => requestCode(ctx, body.email, client)),
  handle(routes.signIn, (ctx, { body }) => signIn(ctx, body)),
  handle(routes.refresh, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),
  handle(routes.signOut, ({ db }, { viewer }) => endSessions(db, viewer.id, viewer.sessionId)),
];
