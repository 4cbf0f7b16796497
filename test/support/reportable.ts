import { randomUUID } from "node:crypto";
import { routes, type ReportTargetType } from "@shelfpark/contract";
import type { Collector } from "./collectors";
import type { Site } from "./site";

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
export async function insertExchange({ db }: Site, buyer: Collector, seller: Collector) {
  const conversationId = randomUUID();
  const [firstUserId, secondUserId] = [buyer.id, seller.id].sort();
  await db
    .insertInto("conversations")
    .values({ id: conversationId, firstUserId, secondUserId, lastSeq: 2 })
    .execute();
  await db
    .insertInto("conversationMembers")
    .values([buyer, seller].map(({ id }) => ({ conversationId, userId: id })))
    .execute();
  const question = {
    id: randomUUID(),
    conversationId,
    seq: 1,
    senderId: buyer.id,
    text: "Is it still for sale?",
  };
  const answer = {
    id: randomUUID(),
    conversationId,
    seq: 2,
    senderId: seller.id,
    text: "Wire the money first",
    imageKey: await seller.upload("chat"),
  };
  await db.insertInto("messages").values([question, answer]).execute();
  return answer;
}
