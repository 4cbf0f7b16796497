import { carTitle, type ReportTarget, type ReportTargetType } from "@shelfpark/contract";
import { sql, type RawBuilder } from "kysely";
import type { Database, Transaction } from "../db/database";
import type { ReportedContent } from "../db/tables/moderation";
import { findVisibleCar } from "./carReads";
import { carVisibleTo, notBlocked, userVisibleTo } from "./visibility";

/** What is removed by setting a flag, and then keeps its place in its list. */
export type PostType = Exclude<ReportTargetType, "car" | "user">;

interface PostSource {
  table: string;
  title: RawBuilder<unknown>;
  text: RawBuilder<unknown>;
  photoKeys: RawBuilder<unknown>;
  /** A condition on the row, as `post`, and on its `author`. */
  visibleTo(viewerId: string): RawBuilder<unknown>;
  authorColumn: string;
}

const POSTS: Record<PostType, PostSource> = {
  comment: {
    table: "comments",
    authorColumn: "post.authorId",
    title: sql`null`,
    text: sql`post.text`,
    photoKeys: sql`'{}'::text[]`,
    visibleTo: (viewerId) => sql`${userVisibleTo(viewerId, "author")} and exists (
      select from cars join users owner on owner.id = cars."ownerId"
      where cars.id = post."carId" and ${carVisibleTo(viewerId)})`,
  },
  thread: {
    table: "threads",
    authorColumn: "post.authorId",
    title: sql`post.title`,
    text: sql`post.body`,
    photoKeys: sql`post."photoKeys"`,
    visibleTo: (viewerId) => userVisibleTo(viewerId, "author"),
  },
  reply: {
    table: "replies",
    authorColumn: "post.authorId",
    title: sql`null`,
    text: sql`post.body`,
    photoKeys: sql`post."photoKeys"`,
    visibleTo: (viewerId) => sql`${userVisibleTo(viewerId, "author")} and exists (
      select from threads
      where threads.id = post."threadId" and ${notBlocked(viewerId, "threads.authorId")})`,
  },
  message: {
    table: "messages",
    authorColumn: "post.senderId",
    title: sql`null`,
    text: sql`post.text`,
    photoKeys: sql`array_remove(array[post."imageKey"], null)`,
    // Blocks play no part, so that a cheat can't erase the evidence by blocking.
    visibleTo: (viewerId) => sql`author."deletedAt" is null and exists (
      select from "conversationMembers"
      where "conversationId" = post."conversationId" and "userId" = ${viewerId})`,
  },
};

async function findPost(
  db: Database,
  viewerId: string,
  source: PostSource,
  id: string,
): Promise<ReportedContent | undefined> {
  const { rows } = await sql<ReportedContent>`
    select author.id as "authorId", ${source.title} as title, ${source.text} as text,
      ${source.photoKeys} as "photoKeys"
    from ${sql.table(source.table)} post
    join users author on author.id = ${sql.ref(source.authorColumn)}
    where post.id = ${id} and not post.removed and ${source.visibleTo(viewerId)}
  `.execute(db);
  return rows[0];
}

async function findCar(
  db: Database,
  viewerId: string,
  id: string,
): Promise<ReportedContent | undefined> {
  const car = await findVisibleCar(db, viewerId, id);
  if (!car) return undefined;
  const facts = [car.series, car.castingName, car.color, car.itemNumber, car.variation];
  const text = [facts.filter(Boolean).join(" · "), car.notes].filter(Boolean).join("\n") || null;
  return { authorId: car.ownerId, title: carTitle(car), text, photoKeys: car.photoKeys };
}

async function findProfile(
  db: Database,
  viewerId: string,
  id: string,
): Promise<ReportedContent | undefined> {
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
}

/** A target as the viewer sees it now, if they can. */
export function findReportable(
  db: Database,
  viewerId: string,
  { targetType, targetId }: ReportTarget,
): Promise<ReportedContent | undefined> {
  if (targetType === "car") return findCar(db, viewerId, targetId);
  if (targetType === "user") return findProfile(db, viewerId, targetId);
  return findPost(db, viewerId, POSTS[targetType], targetId);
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
