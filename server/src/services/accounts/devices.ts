import type { Page, PageQuery, SignedInDevice } from "@shelfpark/contract";
import type { Context, Viewer } from "../../context";
import { pageNewestFirst } from "../../db/newestFirst";
import { selectSessions } from "../../models/accounts/sessions";

export function listDevices(
  { db }: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<SignedInDevice>> {
  return pageNewestFirst(
    query,
    (window) => selectSessions(db, viewer.id, window),
    (session) => ({
      id: session.id,
      deviceName: session.deviceName,
      current: session.id === viewer.sessionId,
      createdAt: session.createdAt.toISOString(),
      refreshedAt: session.refreshedAt.toISOString(),
    }),
  );
}
