import { sql, type SelectQueryBuilder } from "kysely";
import type { Database } from "../../db/database";
import { preparedQuery } from "../../db/prepared";
import type { Tables } from "../../db/tables";
import type { CarRow } from "../cars/cars";
import { carVisibleTo } from "../visibility";

export interface CarCardRow extends Pick<
  CarRow,
  "id" | "make" | "model" | "askingPrice" | "currency"
> {
  photoKey: string | null;
}

export interface MessageRow {
  id: string;
  conversationId: string;
  seq: number;
  /** Null from the moment that the sender deletes their account. */
  senderId: string | null;
  text: string | null;
  imageKey: string | null;
  car?: CarCardRow | null;
  removed: boolean;
  /** A string where the row came as JSON. */
  createdAt: Date | string;
}

/** Where a page starts, and which way it runs. With neither, it runs back from the newest. */
export interface MessageRange {
  after?: number;
  before?: number;
}

type MessageQuery = SelectQueryBuilder<Tables, "messages", MessageRow>;

/** The messages of a member's conversations. Every read of messages starts here. */
export function selectMessages(db: Database, memberId: string): MessageQuery {
  const senderId = sql<string | null>`(
    select id from users where id = messages."senderId" and "deletedAt" is null
  )`;
  const car = sql<CarCardRow | null>`(
    select json_build_object(
      'id', cars.id, 'make', make, 'model', model, 'photoKey', "photoKeys"[1], 'currency', currency,
      'askingPrice', case when "forSale" then "askingPrice"::text end
    )
    from cars join users owner on owner.id = cars."ownerId"
    where cars.id = messages."carId" and not cars.removed and ${carVisibleTo(memberId)}
  )`;
  const isMember = sql<boolean>`exists (
    select from "conversationMembers"
    where "conversationId" = messages."conversationId" and "userId" = ${memberId}
  )`;
  return db
    .selectFrom("messages")
    .select(["id", "conversationId", "seq", "text", "imageKey", "removed", "createdAt"])
    .select([senderId.as("senderId"), car.as("car")])
    .where(isMember);
}

export function findMessage(
  db: Database,
  memberId: string,
  id: string,
): Promise<MessageRow | undefined> {
  return selectMessages(db, memberId).where("id", "=", id).executeTakeFirst();
}

interface MessagePage {
  memberId: string;
  conversationId: string;
  limit: number;
}

// With no gaps in `seq`, a page is a closed range, and no plan can read more than that.
const laterQuery = preparedQuery((db, page: MessagePage & { after: number }) =>
  selectMessages(db, page.memberId)
    .where("conversationId", "=", page.conversationId)
    .where("seq", ">", page.after)
    .where("seq", "<=", sql<number>`${page.after}::bigint + ${page.limit}`)
    .orderBy("seq"),
);

const earlierQuery = preparedQuery((db, page: MessagePage & { before?: number }) => {
  const newest = sql<number>`least(
    ${page.before}::int - 1, (select "lastSeq" from conversations where id = ${page.conversationId})
  )`;
  return selectMessages(db, page.memberId)
    .where("conversationId", "=", page.conversationId)
    .where("seq", "<=", newest)
    .where("seq", ">", sql<number>`${newest} - ${page.limit}`)
    .orderBy("seq", "desc");
});

export function findMessages(
  db: Database,
  page: MessagePage,
  { after, before }: MessageRange,
): Promise<MessageRow[]> {
  return after === undefined
    ? earlierQuery(db, { ...page, before })
    : laterQuery(db, { ...page, after });
}
