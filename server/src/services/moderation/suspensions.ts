import type { Page, PageQuery, Suspension } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { decodeCursor, momentPosition, toPage } from "../../db/paging";
import { NotFoundError } from "../../errors";
import { logAdminAction } from "../../models/moderation/adminLog";
import { refreshChatsOf } from "../../models/chat/chatChanges";
import { setMediaHidden } from "../../models/media/hiddenMedia";
import { selectSuspendedUsers } from "../../models/moderation/suspensions";
import { lockUser, updateUser, type UserRow } from "../../models/accounts/users";
import { publish } from "../../realtime/events";
import { signedPhoto } from "../media/photoAccess";
import { toUserSummary } from "../accounts/userViews";

/** Sign-ins are kept, as a suspended user can still export and delete the account. */
export async function suspendUser(tx: Transaction, user: UserRow): Promise<void> {
  if (user.suspendedAt) return;
  await updateUser(tx, user.id, { suspendedAt: new Date() });
  if (user.avatarKey) await setMediaHidden(tx, [user.avatarKey], true);
  await publish(tx, { kind: "accessEnded", userId: user.id });
  await refreshChatsOf(tx, user.id);
}

export function liftSuspension({ db }: Context, adminId: string, userId: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const user = await lockUser(tx, userId);
    if (!user) throw new NotFoundError("collector");
    if (!user.suspendedAt) return;
    await updateUser(tx, userId, { suspendedAt: null });
    if (user.avatarKey) await setMediaHidden(tx, [user.avatarKey], false);
    await logAdminAction(tx, { action: "lift_suspension", adminId, userId });
    await refreshChatsOf(tx, userId);
  });
}

export async function listSuspensions(
  ctx: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<Suspension>> {
  const rows = await selectSuspendedUsers(ctx.db, decodeCursor(cursor, momentPosition), limit + 1);
  return toPage(
    rows,
    limit,
    (user) => [user.suspendedAt.getTime(), user.id],
    (user) => ({
      ...toUserSummary(ctx, user),
      avatarUrl: user.avatarKey && signedPhoto(ctx, user.avatarKey).thumbUrl,
      suspendedAt: user.suspendedAt.toISOString(),
    }),
  );
}
