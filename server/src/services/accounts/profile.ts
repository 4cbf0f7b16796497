import type { Me, NewProfile, ProfilePatch } from "@shelfpark/contract";
import type { Context } from "../../context";
import { violates, type Database, type Transaction } from "../../db/database";
import { ApiError, NotFoundError } from "../../errors";
import {
  findUser,
  findVisibleUser,
  lockUser,
  updateUser,
  type UserRow,
} from "../../models/accounts/users";
import { relistOwner } from "../search/listings";
import { attachMedia, discardMedia } from "../media/media";
import { accountDeleted } from "./sessions";
import { toMe } from "./userViews";

export async function requireAccount(db: Database, userId: string): Promise<UserRow> {
  const user = await findUser(db, userId);
  if (!user || user.deletedAt) throw accountDeleted();
  return user;
}

export async function lockAccount(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  if (!user) throw accountDeleted();
  return user;
}

export async function requireVisibleUser(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserRow> {
  const user = await findVisibleUser(db, viewerId, userId);
  if (!user) throw new NotFoundError("collector");
  return user;
}

export async function getMe(ctx: Context, userId: string): Promise<Me> {
  return toMe(ctx, await requireAccount(ctx.db, userId));
}

function refuseTakenHandle(error: unknown): never {
  if (!violates(error, "users_handle")) throw error;
  const message = "That handle is taken. Try another.";
  throw new ApiError(409, "handle_taken", message, { handle: message });
}

async function saveProfile(
  tx: Transaction,
  before: UserRow,
  patch: ProfilePatch,
): Promise<UserRow> {
  if (Object.keys(patch).length === 0) return before;
  const after = await updateUser(tx, before.id, patch).catch(refuseTakenHandle);

  if (after.avatarKey !== before.avatarKey) {
    const holder = { id: after.id, ownerId: after.id, purpose: "avatar" } as const;
    if (after.avatarKey) await attachMedia(tx, holder, [after.avatarKey]);
    if (before.avatarKey) await discardMedia(tx, [before.avatarKey]);
  }
  if (after.country !== before.country) await relistOwner(tx, before, after);
  return after;
}

export function createProfile(ctx: Context, userId: string, profile: NewProfile): Promise<Me> {
  return ctx.db.transaction().execute(async (tx) => {
    const user = await lockAccount(tx, userId);
    // The same handle again is a client that lost the first reply.
    if (user.handle !== null && user.handle !== profile.handle) {
      throw new ApiError(409, "profile_exists", "You already have a profile.");
    }
    return toMe(ctx, await saveProfile(tx, user, profile));
  });
}

export function updateProfile(ctx: Context, userId: string, patch: ProfilePatch): Promise<Me> {
  return ctx.db
    .transaction()
    .execute(async (tx) => toMe(ctx, await saveProfile(tx, await lockAccount(tx, userId), patch)));
}
