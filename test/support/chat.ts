import { routes, type Message } from "@shelfpark/contract";
import { signUp, type Collector } from "./collectors";
import type { Site } from "./site";
import { openSocket } from "./socket";

/** A new collector with a socket open. */
export async function signUpOnline(site: Pick<Site, "url" | "codeFor">) {
  const collector = await signUp(site);
  return { ...collector, socket: await openSocket(site.url, collector.accessToken) };
}

/** Two new collectors, both online, and the empty conversation that Ann has opened. */
export async function startChat(site: Pick<Site, "url" | "codeFor">) {
  const [ann, bob] = await Promise.all([signUpOnline(site), signUpOnline(site)]);
  const { id } = await ann.call(routes.startConversation, { body: { userId: bob.id } });
  return { ann, bob, id, params: { id } };
}

export async function messagesAfter(member: Pick<Collector, "call">, id: string, after: number) {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const query = { after, cursor, limit: 100 };
    const page = await member.call(routes.listMessages, { params: { id }, query });
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages;
}
