import type { Me, User, UserSummary } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { UserRow, UserSummaryRow } from "../../models/accounts/users";
import { publicPhoto } from "../media/photoAccess";

export function toUserSummary(ctx: Context, user: UserSummaryRow): UserSummary {
  return {
    id: user.id,
    handle: user.handle ?? "",
    avatarUrl: user.avatarKey && publicPhoto(ctx, user.avatarKey).thumbUrl,
    country: user.country,
  };
}

export function toUser(ctx: Context, user: UserRow): User {
  return {
    ...toUserSummary(ctx, user),
    followerCount: user.followerCount,
    followingCount: user.followingCount,
    carCount: user.listedCarCount,
    createdAt: user.createdAt.toISOString(),
  };
}

export function toMe(ctx: Context, user: UserRow): Me {
  return {
    ...toUser(ctx, user),
    handle: user.handle,
    carCount: user.carCount,
    email: user.email ?? "",
    role: user.role,
    suspended: user.suspendedAt !== null,
    postCount: user.postCount,
    subscriptionStatus: user.subscriptionStatus,
    subscriptionRenewsAt: user.subscriptionRenewsAt?.toISOString() ?? null,
    defaultCurrency: user.defaultCurrency,
    hideValues: user.hideValues,
    mutedNotifications: user.mutedNotifications,
  };
}
