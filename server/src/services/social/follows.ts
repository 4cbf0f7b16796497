import type { CollectorProfile, Page, PageQuery, UserSummary } from "@shelfpark/contract";
import type { Context } from "../../context";
import { pageNewestFirst } from "../../db/newestFirst";
import { RuleError } from "../../errors";
import {
  deleteFollow,
  insertFollow,
  isFollowing,
  lockUserPair,
  selectFollows,
  type FollowList,
} from "../../models/social/follows";
import { notify } from "./notifications";
import { requireVisibleUser } from "../accounts/profile";
import { toUser, toUserSummary } from "../accounts/userViews";

export async function getCollector(
  ctx: Context,
  viewerId: string,
  userId: string,
): Promise<CollectorProfile> {
  const [user, followed, followsYou] = await Promise.all([
    requireVisibleUser(ctx.db, viewerId, userId),
    isFollowing(ctx.db, viewerId, userId),
    isFollowing(ctx.db, userId, viewerId),
  ]);
  return { ...toUser(ctx, user), followed, followsYou };
}

export async function followUser({ db }: Context, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw new RuleError("own_account", "You can't follow yourself.");
  await db.transaction().execute(async (tx) => {
    // The lock comes first, so that no follow slips past a block that is being made.
    await lockUserPair(tx, viewerId, userId);
    await requireVisibleUser(tx, viewerId, userId);
    const isNew = await insertFollow(tx, viewerId, userId);
    if (isNew) await notify(tx, userId, { type: "follow", actorId: viewerId, targetId: viewerId });
  });
}

export function unfollowUser({ db }: Context, viewerId: string, userId: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await lockUserPair(tx, viewerId, userId);
    await deleteFollow(tx, viewerId, userId);
  });
}

export async function listFollows(
  ctx: Context,
  viewerId: string,
  list: FollowList,
  query: PageQuery,
): Promise<Page<UserSummary>> {
  await requireVisibleUser(ctx.db, viewerId, list.userId);
  return pageNewestFirst(
    query,
    (window) => selectFollows(ctx.db, viewerId, list, window),
    (row) => toUserSummary(ctx, row),
  );
}
