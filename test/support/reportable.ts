import { routes, type ReportTargetType } from "@shelfpark/contract";
import { replyTo, startThread } from "./boards";
import type { Collector } from "./collectors";
import type { Site } from "./site";
import { openSocket } from "./socket";

export function report(
  reporter: Collector,
  targetType: ReportTargetType,
  { id }: { id: string },
  reason = "Spam",
) {
  return reporter.call(routes.createReport, { body: { targetType, targetId: id, reason } });
}

/** A thread and a reply to it, each with a photo. */
export async function threadWithReply(author: Collector) {
  const thread = await startThread(author, { photoKeys: [await author.upload("board")] });
  const photoKeys = [await author.upload("board")];
  return { thread, reply: await replyTo(author, thread, { body: "Gift cards only", photoKeys }) };
}

/** A buyer's question, and the seller's answer with a photo, which is returned. */
export async function haggle(site: Site, buyer: Collector, seller: Collector) {
  const { id } = await buyer.call(routes.startConversation, { body: { userId: seller.id } });
  async function say(sender: Collector, text: string, imageKey?: string) {
    const socket = await openSocket(site.url, sender.accessToken);
    return socket.say(id, { text, imageKey }).finally(socket.close);
  }
  await say(buyer, "Is it still for sale?");
  return say(seller, "Wire the money first", await seller.upload("chat"));
}
