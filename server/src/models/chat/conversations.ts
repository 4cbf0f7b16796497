import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Database, Transaction } from "../../db/database";
import { preparedQuery } from "../../db/prepared";
import type { Tables } from "../../db/tables";
import { selectMessages, type MessageRow } from "./messages";
import type { UserSummaryRow } from "../accounts/users";
import { userVisibleTo } from "../visibility";

interface OtherMemberRow extends UserSummaryRow {
  readSeq: number;
  visible: boolean;
}

export interface ConversationRow {
  id: string;
  lastSeq: number;
  unreadCount: number;
  activeAt: Date | null;
  /** Null from the moment that they delete their account. */
  other: OtherMemberRow | null;
  lastMessage: MessageRow | null;
}

/** `activeAt` and `id` are those of the last row on the page before. */
interface ConversationPage {
  memberId: string;
  activeAt: Date | "infinity";
  id: string;
  limit: number;
}

type ConversationQuery = SelectQueryBuilder<
  Tables & { mine: Tables["conversationMembers"] },
  "conversations" | "mine",
  ConversationRow
>;

/** For a row of `conversations`. Null if the user is no member of it. */
export function otherMemberId(userId: string): RawBuilder<string | null> {
  return sql`case ${userId}::uuid
    when conversations."firstUserId" then conversations."secondUserId"
    when conversations."secondUserId" then conversations."firstUserId"
  end`;
}

function selectConversations(db: Database, memberId: string): ConversationQuery {
  const other = sql<OtherMemberRow>`(
    select users.id, handle, "avatarKey", country, "readSeq",
      ${userVisibleTo(memberId, "users")} as visible
    from users join "conversationMembers" on "userId" = users.id
    where "conversationId" = conversations.id and users.id = ${otherMemberId(memberId)}
      and "deletedAt" is null
  )`;
  const lastMessage = selectMessages(db, memberId).where(
    sql<boolean>`(messages."conversationId", seq) = (conversations.id, conversations."lastSeq")`,
  );
  return db
    .selectFrom("conversations")
    .innerJoin("conversationMembers as mine", "mine.conversationId", "conversations.id")
    .select(["id", "lastSeq", "unreadCount", "activeAt"])
    .select([jsonObjectFrom(other).as("other"), jsonObjectFrom(lastMessage).as("lastMessage")])
    .where("mine.userId", "=", memberId);
}

const conversationQuery = preparedQuery((db, { memberId, id }: { memberId: string; id: string }) =>
  selectConversations(db, memberId).where("id", "=", id),
);

export async function findConversation(
  db: Database,
  memberId: string,
  id: string,
): Promise<ConversationRow | undefined> {
  return (await conversationQuery(db, { memberId, id }))[0];
}

export const findConversations = preparedQuery((db, page: ConversationPage) => {
  const start = sql`(${page.activeAt}, ${page.id})`;
  return selectConversations(db, page.memberId)
    .where(sql<boolean>`(mine."activeAt", mine."conversationId") < ${start}`)
    .orderBy("mine.activeAt", "desc")
    .orderBy("mine.conversationId", "desc")
    .limit(page.limit);
});

/** Gives the id of the pair's one conversation, which from now on is in the opener's list. */
export async function ensureConversation(
  db: Database,
  openerId: string,
  otherId: string,
): Promise<string> {
  const [firstUserId, secondUserId] = [openerId, otherId].sort();
  const { conversationId } = await db
    .with("pair", (query) =>
      query
        .insertInto("conversations")
        .values({ firstUserId, secondUserId })
        // Changes nothing, but returns the row, even one that a parallel call has just made.
        .onConflict((pair) =>
          pair.columns(["firstUserId", "secondUserId"]).doUpdateSet({ firstUserId }),
        )
        .returning("id"),
    )
    .insertInto("conversationMembers")
    .values(({ selectFrom }) => [
      { conversationId: selectFrom("pair").select("id"), userId: openerId, activeAt: sql`now()` },
      { conversationId: selectFrom("pair").select("id"), userId: otherId },
    ])
    .onConflict((member) =>
      member.columns(["conversationId", "userId"]).doUpdateSet({
        activeAt: sql`coalesce("conversationMembers"."activeAt", excluded."activeAt")`,
      }),
    )
    .returning("conversationId")
    .executeTakeFirstOrThrow();
  return conversationId;
}

/** Holds off new messages until the transaction ends. */
export function lockConversation(
  tx: Transaction,
  memberId: string,
  id: string,
): Promise<ConversationRow | undefined> {
  return selectConversations(tx, memberId)
    .where("id", "=", id)
    .forNoKeyUpdate("conversations")
    .executeTakeFirst();
}

/** Gives how many messages are left unread, or undefined if the member had read as far before. */
export async function advanceReadSeq(
  tx: Transaction,
  memberId: string,
  conversationId: string,
  readSeq: number,
): Promise<number | undefined> {
  const unreadCount = sql<number>`(
    select count(*) from messages
    where "conversationId" = ${conversationId} and seq > ${readSeq}
      and "senderId" is distinct from ${memberId}
  )`;
  const member = await tx
    .updateTable("conversationMembers")
    .set({ readSeq, unreadCount })
    .where("conversationId", "=", conversationId)
    .where("userId", "=", memberId)
    .where("readSeq", "<", readSeq)
    .returning("unreadCount")
    .executeTakeFirst();
  return member?.unreadCount;
}

export async function sumUnreadMessages(db: Database, memberId: string): Promise<number> {
  const { total } = await db
    .selectFrom("conversationMembers")
    .select(sql<number>`coalesce(sum("unreadCount"), 0)`.as("total"))
    .where("userId", "=", memberId)
    .where("unreadCount", ">", sql.lit(0))
    .executeTakeFirstOrThrow();
  return total;
}
