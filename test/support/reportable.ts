import { routes, type ReportTargetType } from "@shelfpark/contract";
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
export async function insertThread({ db }: Site, author: Collector) {
  const board = await db.selectFrom("boards").select("id").executeTakeFirstOrThrow();
  const post = async (body: string) => ({
    authorId: author.id,
    body,
    photoKeys: [await author.upload("board")],
  });
  const thread = await db
    .insertInto("threads")
    .values({
      boardId: board.id,
      title: "Cheap chases",
      replyCount: 1,
      ...(await post("Ask me how")),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const reply = await db
    .insertInto("replies")
    .values({ threadId: thread.id, ...(await post("Gift cards only")) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { thread, reply };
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
