import { carTitle, type ReportTarget, type ReportTargetType } from "@shelfpark/contract";
import { sql, type RawBuilder } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { ReportedContent } from "../../db/tables/moderation";
import { findVisibleCar } from "../cars/carReads";
import { findMessage } from "../chat/messages";
import { threadVisibleTo } from "../community/threads";
import { carVisibleTo, userVisibleTo } from "../visibility";

/** What is removed by setting a flag, and then keeps its place in its list. */
export type PostType = Exclude<ReportTargetType, "car" | "user">;

const POSTS: Record<PostType, { table: string; photoKeys: RawBuilder<unknown> }> = {
  comment: { table: "comments", photoKeys: sql`'{}'::text[]` },
  thread: { table: "threads", photoKeys: sql`"photoKeys"` },
  reply: { table: "replies", photoKeys: sql`"photoKeys"` },
  message: { table: "messages", photoKeys: sql`array_remove(array["imageKey"], null)` },
};

type Finder = (db: Database, viewerId: string, id: string) => Promise<ReportedContent | undefined>;

/** `words` selects a title and a text. `isInSight` is asked of what the row, as `post`, lies in. */
function postFinder(
  type: PostType,
  words: RawBuilder<unknown>,
  isInSight: (viewerId: string) => RawBuilder<unknown>,
): Finder {
  const { table, photoKeys } = POSTS[type];
  return async (db, viewerId, id) => {
    const { rows } = await sql<ReportedContent>`
      select "authorId", ${words}, ${photoKeys} as "photoKeys"
      from ${sql.table(table)} post join users author on author.id = "authorId"
      where post.id = ${id} and not removed
        and ${userVisibleTo(viewerId, "author")} and ${isInSight(viewerId)}
    `.execute(db);
    return rows[0];
  };
}

const findComment = postFinder(
  "comment",
  sql`null as title, text`,
  (viewerId) => sql`exists (
    select from cars join users owner on owner.id = cars."ownerId"
    where cars.id = post."carId" and ${carVisibleTo(viewerId)})`,
);

const findThread = postFinder("thread", sql`title, body as text`, () => sql`true`);

const findReply = postFinder(
  "reply",
  sql`null as title, body as text`,
  (viewerId) => sql`exists (
    select from threads left join users starter on starter.id = threads."authorId"
    where threads.id = post."threadId" and ${threadVisibleTo(viewerId)})`,
);

/** Blocks play no part, so that a cheat can't erase the evidence by blocking. */
const findChatMessage: Finder = async (db, viewerId, id) => {
  const message = await findMessage(db, viewerId, id);
  if (!message?.senderId || message.removed) return undefined;
  const { senderId, text, imageKey } = message;
  return { authorId: senderId, title: null, text, photoKeys: imageKey ? [imageKey] : [] };
};

const findCar: Finder = async (db, viewerId, id) => {
  const car = await findVisibleCar(db, viewerId, id);
  if (!car) return undefined;
  const facts = [car.series, car.castingName, car.color, car.itemNumber, car.variation];
  const text = [facts.filter(Boolean).join(" · "), car.notes].filter(Boolean).join("\n") || null;
  return { authorId: car.ownerId, title: carTitle(car), text, photoKeys: car.photoKeys };
};

const findProfile: Finder = async (db, viewerId, id) => {
  const sharesConversation = sql`exists (
    select from conversations
    where ("firstUserId", "secondUserId") in ((${viewerId}, users.id), (users.id, ${viewerId})))`;
  const { rows } = await sql<ReportedContent>`
    select id as "authorId", handle as title, null as text,
      array_remove(array["avatarKey"], null) as "photoKeys"
    from users
    where id = ${id} and "deletedAt" is null
      and (${userVisibleTo(viewerId, "users")} or ${sharesConversation})
  `.execute(db);
  return rows[0];
};

const FINDERS: Record<ReportTargetType, Finder> = {
  car: findCar,
  comment: findComment,
  thread: findThread,
  reply: findReply,
  user: findProfile,
  message: findChatMessage,
};

/** A target as the viewer sees it now, if they can. */
export function findReportable(
  db: Database,
  viewerId: string,
  { targetType, targetId }: ReportTarget,
): Promise<ReportedContent | undefined> {
  return FINDERS[targetType](db, viewerId, targetId);
}

/** Returns the keys of the post's photos. */
export async function markPostRemoved(
  tx: Transaction,
  type: PostType,
  id: string,
): Promise<string[]> {
  const { table, photoKeys } = POSTS[type];
  const { rows } = await sql<{ keys: string[] }>`
    update ${sql.table(table)} post set removed = true where id = ${id}
    returning ${photoKeys} as keys
  `.execute(tx);
  return rows[0]?.keys ?? [];
}
