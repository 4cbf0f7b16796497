import type { Tokens } from "@shelfpark/contract";
import { secrets } from "./platform/secrets";

const KEY = "shelfpark.session";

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

export async function replaceTokens(userId: string, tokens: Tokens): Promise<void> {
  if (await loadTokens(userId)) await saveSession({ userId, tokens });
}

export async function clearSession(userId: string): Promise<void> {
  if (await loadTokens(userId)) await secrets.remove(KEY);
}
