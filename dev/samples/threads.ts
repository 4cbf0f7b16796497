import type { Context } from "@shelfpark/server/context";
import { listBoards } from "@shelfpark/server/services/community/boards";
import { createReply } from "@shelfpark/server/services/community/replies";
import { createThread } from "@shelfpark/server/services/community/threads";
import type { Random } from "./random";
import { sampleCar } from "./sampleCar";
import { uploadScene } from "./uploadScene";

const THREADS = [
  {
    board: "General",
    title: "Open them, or keep them carded?",
    body: "I've run out of wall. Does anyone regret opening theirs?",
    replies: [
      "Opened every one. They were made to roll.",
      "I buy two: one to keep and one to open.",
    ],
  },
  {
    board: "General",
    title: "How do you keep the dust off?",
    body: "My open shelves need cleaning every other week.",
    replies: ["A soft makeup brush. It never catches the mirrors."],
  },
  {
    board: "Finds",
    title: "Sunday's flea market haul",
    body: "These were at the bottom of a box of train parts.",
    cars: 3,
    replies: ["I was there at noon and found nothing. Now I know why."],
  },
  {
    board: "Customs",
    title: "My first repaint and wheel swap",
    body: "Stripped, primed and given three thin coats. Be gentle.",
    cars: 1,
    replies: ["Very clean for a first try. Which primer?"],
  },
  {
    board: "Trading",
    title: "Have: muscle cars. Want: wagons",
    body: "All 1:64 and mint. Happy to ship abroad.",
    replies: ["I have a spare Datsun 510. Message me."],
  },
];

export async function addThreads(ctx: Context, random: Random, userIds: string[]): Promise<void> {
  for (const board of (await listBoards(ctx, random.pick(userIds))).items) {
    for (const { title, body, cars = 0, replies } of THREADS.filter(
      (thread) => thread.board === board.name,
    )) {
      const authorId = random.pick(userIds);
      const photoKeys: string[] = [];
      for (const scene of Array.from({ length: cars }).flatMap(() =>
        sampleCar(random).scenes.slice(-1),
      )) {
        photoKeys.push(await uploadScene(ctx, authorId, "board", scene));
      }
      const thread = await createThread(ctx, authorId, board.id, { title, body, photoKeys });
      for (const reply of replies) {
        await createReply(ctx, random.pick(userIds.filter((id) => id !== authorId)), thread.id, {
          body: reply,
          photoKeys: [],
        });
      }
    }
  }
}
