import { randomUUID } from "node:crypto";
import type { Access, Tokens } from "@shelfpark/contract";
import type { Context, Viewer } from "../../context";
import type { Database } from "../../db/database";
import { ApiError } from "../../errors";
import {
  deleteSessions,
  findSessionHolder,
  insertSession,
  rotateToken,
  type SessionRef,
} from "../../models/accounts/sessions";
import { wasAccountDeleted } from "../../models/purge/users";
import { publish } from "../../realtime/events";
import { keyedHash, signAccessToken, signRefreshToken, verifyToken } from "./tokens";

function signedOut(): ApiError {
  return new ApiError(401, "signed_out", "Sign in to continue.");
}

/** Its code tells the user's other devices to wipe what they hold. */
export function accountDeleted(): ApiError {
  return new ApiError(401, "account_deleted", "This account has been deleted.");
}

async function viewerOf(db: Database, session: SessionRef): Promise<Viewer> {
  const holder = await findSessionHolder(db, session);
  // An account may also be missing from a restored database, and its devices must keep unsent cars.
  if (!holder && (await wasAccountDeleted(db, session.userId))) throw accountDeleted();
  if (!holder || holder.hasEnded) throw signedOut();
  return {
    id: session.userId,
    sessionId: holder.sessionId,
    role: holder.role,
    hasProfile: holder.handle !== null,
    suspended: holder.suspendedAt !== null,
  };
}

/** Reads the account on every call, so that a sign-out, suspension or new role holds at once. */
export async function authorize(
  ctx: Context,
  session: SessionRef | undefined,
  access: Exclude<Access, "public">,
): Promise<Viewer> {
  if (!session) throw signedOut();
  const viewer = await viewerOf(ctx.db, session);

  if (access === "account") return viewer;
  if (viewer.suspended) throw new ApiError(403, "suspended", "This account is suspended.");
  if (access === "active") return viewer;
  if (!viewer.hasProfile) throw new ApiError(403, "profile_required", "Create your profile first.");
  if (access === "admin" && viewer.role !== "admin") {
    throw new ApiError(403, "admins_only", "Only moderators can do this.");
  }
  return viewer;
}

export async function startSession(
  { db, secret }: Pick<Context, "db" | "secret">,
  userId: string,
  deviceName: string | null,
): Promise<Tokens> {
  const session = { userId, sessionId: randomUUID() };
  const refreshToken = signRefreshToken(secret, session, randomUUID());
  const tokenHash = keyedHash(secret, "refresh", refreshToken);
  await insertSession(db, { id: session.sessionId, userId, tokenHash, deviceName });
  return { accessToken: signAccessToken(secret, session), refreshToken };
}

export async function refreshSession({ db, secret }: Context, presented: string): Promise<Tokens> {
  const session = verifyToken(secret, presented, "refresh");
  if (!session) throw signedOut();
  await viewerOf(db, session);

  const refreshToken = signRefreshToken(secret, session, presented);
  const hashOf = (token: string): string => keyedHash(secret, "refresh", token);
  if (!(await rotateToken(db, session.sessionId, hashOf(presented), hashOf(refreshToken)))) {
    // We signed it but it is two or more turns old, so someone else holds a copy.
    await endSessions(db, session.userId, session.sessionId);
    throw signedOut();
  }
  return { accessToken: signAccessToken(secret, session), refreshToken };
}

/** Ends one sign-in or, with no `sessionId`, all of the user's, and closes their sockets. */
export async function endSessions(db: Database, userId: string, sessionId?: string): Promise<void> {
  await deleteSessions(db, userId, sessionId);
  await publish(db, { kind: "accessEnded", userId, sessionId });
}
