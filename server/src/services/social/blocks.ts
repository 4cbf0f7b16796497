import type { Page, PageQuery, UserSummary } from "@shelfpark/contract";
import type { Context } from "../../context";
import { pageNewestFirst } from "../../db/newestFirst";
import { NotFoundError, RuleError } from "../../errors";
import { deleteBlock, insertBlock, selectBlocked } from "../../models/social/blocks";
import { refreshChatBetween } from "../../models/chat/chatChanges";
import { deleteFollow, lockUserPair } from "../../models/social/follows";
import { findUser } from "../../models/accounts/users";
import { toUserSummary } from "../accounts/userViews";

export async function blockUser({ db }: Context, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw new RuleError("own_account", "You can't block yourself.");
  await db.transaction().execute(async (tx) => {
    await lockUserPair(tx, viewerId, userId);
    // One who has blocked the viewer can be blocked back, or could unblock, write and block again.
    const user = await findUser(tx, userId);
    if (!user?.handle || user.deletedAt) throw new NotFoundError("collector");
    if (!(await insertBlock(tx, viewerId, userId))) return;
    await deleteFollow(tx, viewerId, userId);
    await deleteFollow(tx, userId, viewerId);
    await refreshChatBetween(tx, viewerId, userId);
  });
}

export function unblockUser({ db }: Context, viewerId: string, userId: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    if (await deleteBlock(tx, viewerId, userId)) await refreshChatBetween(tx, viewerId, userId);
  });
}

export function listBlocks(
  ctx: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<UserSummary>> {
  return pageNewestFirst(
    query,
    (window) => selectBlocked(ctx.db, viewerId, window),
    (row) => toUserSummary(ctx, row),
  );
}
