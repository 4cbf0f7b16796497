import type { Tokens } from "@shelfpark/contract";
import { createLock } from "../utils/lock";
import { secrets } from "./platform/secrets";

const KEY = "shelfpark.session";

// Or else a refresh that ends during a sign-out would write the session back.
const oneAtATime = createLock();

export interface Session {
  userId: string;
  tokens: Tokens;
}

export async function loadSession(): Promise<Session | undefined> {
  const stored = await secrets.get(KEY);
  return stored ? (JSON.parse(stored) as Session) : undefined;
}

export function saveSession(session: Session): Promise<void> {
  return secrets.set(KEY, JSON.stringify(session));
}

/** Nothing once that user has signed out, even if another has signed in since. */
export async function loadTokens(userId: string): Promise<Tokens | undefined> {
  const session = await loadSession();
  return session?.userId === userId ? session.tokens : undefined;
}

function whileSignedIn(userId: string, change: () => Promise<void>): Promise<void> {
  return oneAtATime(async () => {
    if (await loadTokens(userId)) await change();
  });
}

export function replaceTokens(userId: string, tokens: Tokens): Promise<void> {
  return whileSignedIn(userId, () => saveSession({ userId, tokens }));
}

export function clearSession(userId: string): Promise<void> {
  return whileSignedIn(userId, () => secrets.remove(KEY));
}
