import type { SendFrame } from "@shelfpark/contract";
import { sql } from "kysely";
import type { Database } from "../../db/database";
import { preparedQuery } from "../../db/prepared";
import { MAX_CARRIED_BYTES, publishing } from "../../realtime/events";
import { otherMemberId } from "./conversations";
import { notificationAnnouncement, notificationInsert } from "../social/notifications";
import { carVisibleTo, userVisibleTo } from "../visibility";

const messageEvent = sql`json_build_object(
  'kind', 'message', 'messageId', message.id, 'userIds', array["recipientId", "senderId"],
  'row', case
    when "carId" is null and octet_length(to_json(message)::text) <= ${sql.lit(MAX_CARRIED_BYTES)}
    then to_json(message)
  end
)`;

const insertQuery = preparedQuery((_db, message: SendFrame & { senderId: string }) => {
  const { id, conversationId, senderId, text, imageKey, carId } = message;
  // A car that has gone since the message was written costs the card, not the message.
  // The inner select hides a null id, for which the planner would else plan each call anew.
  const car = sql`(
    select cars.id from cars join users owner on owner.id = cars."ownerId"
    where cars.id = (select ${carId}::uuid) and ${carVisibleTo(senderId)} for key share of cars
  )`;
  const notification = notificationInsert(sql`id = (select "recipientId" from turn)`, {
    type: "message",
    actorId: senderId,
    targetId: conversationId,
  });
  return sql`
    with turn as (
      update conversations set "lastSeq" = "lastSeq" + 1
      from users recipient
      where conversations.id = ${conversationId} and recipient.id = ${otherMemberId(senderId)}
        and ${userVisibleTo(senderId, "recipient")}
        and not exists (select from messages where id = ${id})
      returning conversations.id, "lastSeq", recipient.id as "recipientId", clock_timestamp() as at
    ), message as (
      insert into messages
        (id, "conversationId", seq, "senderId", text, "imageKey", "carId", "createdAt")
      select ${id}, turn.id, "lastSeq", ${senderId}, ${text}, ${imageKey}, ${car}, at from turn
      returning *
    ), counted as (
      update "conversationMembers"
      set "activeAt" = at, "unreadCount" = "unreadCount" + ("userId" = "recipientId")::int
      from turn where "conversationId" = turn.id
    ), notification as (${notification})
    select ${publishing(messageEvent)}, (select ${notificationAnnouncement} from notification)
    from turn, message
  `;
});

/**
 * Numbers, stores, counts and announces a message in one statement, so that its conversation is
 * locked for no round trip. Gives false, having done nothing, if the id is taken or the sender may
 * not write there.
 */
export async function insertMessage(
  db: Database,
  senderId: string,
  frame: SendFrame,
): Promise<boolean> {
  return (await insertQuery(db, { ...frame, senderId })).length > 0;
}
