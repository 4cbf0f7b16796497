import {
  idSchema,
  timestampSchema,
  type Page,
  type PageQuery,
  type Suspension,
} from "@shelfpark/contract";
import { z } from "zod";
import type { Context } from "../context";
import type { Transaction } from "../db/database";
import { decodeCursor, toPage } from "../db/paging";
import { NotFoundError } from "../errors";
import { logAdminAction } from "../models/adminLog";
import { setMediaHidden } from "../models/hiddenMedia";
import { selectSuspendedUsers } from "../models/suspensions";
import { lockUser, updateUser, type UserRow } from "../models/users";
import { publish } from "../realtime/events";
import { signedPhoto } from "./photoAccess";
import { toUserSummary } from "./userViews";

// PostgreSQL has no year 0, which a made-up cursor could name.
const position = z.tuple([timestampSchema.startsWith("2"), idSchema]);

/** Sign-ins are kept, as a suspended user can still export and delete the account. */
export async function suspendUser(tx: Transaction, user: UserRow): Promise<void> {
  if (user.suspendedAt) return;
  await updateUser(tx, user.id, { suspendedAt: new Date() });
  if (user.avatarKey) await setMediaHidden(tx, [user.avatarKey], true);
  await publish(tx, { kind: "accessEnded", userId: user.id });
}

export function liftSuspension({ db }: Context, adminId: string, userId: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const user = await lockUser(tx, userId);
    if (!user) throw new NotFoundError("collector");
    if (!user.suspendedAt) return;
    await updateUser(tx, userId, { suspendedAt: null });
    if (user.avatarKey) await setMediaHidden(tx, [user.avatarKey], false);
    await logAdminAction(tx, { action: "lift_suspension", adminId, userId });
  });
}

export async function listSuspensions(
  ctx: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<Suspension>> {
  const rows = await selectSuspendedUsers(ctx.db, decodeCursor(cursor, position), limit);
  return toPage(
    rows,
    limit,
    (user) => [user.suspendedAt, user.id],
    (user) => ({
      ...toUserSummary(ctx, user),
      avatarUrl: user.avatarKey && signedPhoto(ctx, user.avatarKey).thumbUrl,
      suspendedAt: user.suspendedAt.toISOString(),
    }),
  );
}
