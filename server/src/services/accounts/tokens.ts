import { createHmac, type KeyObject } from "node:crypto";
import jwt from "jsonwebtoken";
import type { SessionRef } from "../../models/accounts/sessions";

/** Each use has its own audience, so that a token made for one is no good for another. */
type Use = "access" | "refresh";

export function keyedHash(secret: KeyObject, ...parts: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}

export function signAccessToken(secret: KeyObject, { userId, sessionId }: SessionRef): string {
  return jwt.sign({ sid: sessionId }, secret, {
    subject: userId,
    audience: "access",
    expiresIn: "15m",
  });
}

/**
 * A refresh token follows from the one that it replaces. Parallel or repeated refreshes so get the
 * same token, whichever reply the client keeps.
 */
export function signRefreshToken(
  secret: KeyObject,
  { userId, sessionId }: SessionRef,
  replaces: string,
): string {
  const jwtid = keyedHash(secret, "successor", replaces);
  return jwt.sign({ sid: sessionId }, secret, {
    subject: userId,
    audience: "refresh",
    jwtid,
    noTimestamp: true,
  });
}

export function verifyToken(
  secret: KeyObject,
  token: string | undefined,
  use: Use,
): SessionRef | undefined {
  if (!token) return undefined;
  try {
    const claims = jwt.verify(token, secret, { algorithms: ["HS256"], audience: use });
    const { sub, sid } = claims as { sub: string; sid: string };
    return { userId: sub, sessionId: sid };
  } catch {
    return undefined;
  }
}

export function bearerToken(header: string | undefined): string | undefined {
  return header?.match(/^Bearer (.+)$/i)?.[1];
}
