import type { Car } from "@shelfpark/contract";
import type { Context } from "@shelfpark/server/context";
import { createComment } from "@shelfpark/server/services/social/comments";
import { startConversation } from "@shelfpark/server/services/chat/conversations";
import { followUser } from "@shelfpark/server/services/social/follows";
import { likeCar } from "@shelfpark/server/services/social/likes";
import { requestManufacturer } from "@shelfpark/server/services/catalog/manufacturerRequests";
import { markRead, sendMessage } from "@shelfpark/server/services/chat/messages";
import { createReport } from "@shelfpark/server/services/moderation/reports";
import type { Random } from "./random";

const COMMENTS = [
  "That color suits it so well.",
  "Still hunting for this one. Great find!",
  "Are those the original wheels?",
  "One of the best castings they've made.",
  "Let me know if you ever want to trade it.",
];

const HAGGLING = [
  "Hi! Is this one still available?",
  "It is. Never opened, and kept out of the sun.",
  "Would you take a trade? I have a few doubles.",
  "Maybe. Do you have any wagons?",
  "A Volvo and a Datsun. I'll send photos tonight.",
];

/** Follows, likes, comments and messages, and some work for the admin. */
export async function addActivity(
  ctx: Context,
  random: Random,
  userIds: string[],
  cars: Car[],
): Promise<void> {
  const othersThan = (id: string): string[] => userIds.filter((other) => other !== id);
  for (const id of userIds) {
    for (const other of othersThan(id)) if (random.chance(0.55)) await followUser(ctx, id, other);
  }

  const listed = cars.filter((car) => car.owned);
  for (const { id, ownerId } of listed.slice(-70)) {
    const appeal = random.fraction();
    for (const other of othersThan(ownerId)) {
      if (random.chance(appeal * 0.8)) await likeCar(ctx, other, id);
      if (random.chance(appeal * 0.2))
        await createComment(ctx, other, id, { text: random.pick(COMMENTS) });
    }
  }

  for (const car of listed.filter(({ forSale }) => forSale).slice(-6)) {
    const buyerId = random.pick(othersThan(car.ownerId));
    const { id: conversationId, lastMessageAt } = await startConversation(
      ctx,
      buyerId,
      car.ownerId,
    );
    if (lastMessageAt) continue;
    for (const [turn, text] of HAGGLING.slice(0, random.int(2, HAGGLING.length)).entries()) {
      const senderId = turn % 2 ? car.ownerId : buyerId;
      await markRead(ctx, senderId, { type: "read", conversationId });
      await sendMessage(ctx, senderId, {
        type: "message.send",
        id: random.uuid(),
        conversationId,
        text,
        carId: turn === 0 ? car.id : undefined,
      });
    }
  }

  const { id, ownerId } = random.pick(listed);
  const spam = await createComment(ctx, random.pick(othersThan(ownerId)), id, {
    text: "Cheap chase cars, gift cards only!!!",
  });
  await createReport(ctx, ownerId, { targetType: "comment", targetId: spam.id, reason: "Spam" });
  await requestManufacturer(ctx, ownerId, { name: "Mini Racing" });
}
