import { sql, type RawBuilder } from "kysely";
import type { Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";
import { publishing } from "../../realtime/events";

const changeEvent = sql`json_build_object(
  'kind', 'frame', 'userIds', array_remove(array["firstUserId", "secondUserId"], null),
  'frame', json_build_object('type', 'conversation.changed', 'conversationId', id)
)`;

/** Has the members of some conversations fetch them again, once the transaction commits. */
async function announce(tx: Transaction, condition: RawBuilder<unknown>): Promise<void> {
  await sql`select ${publishing(changeEvent)} from conversations where ${condition}`.execute(tx);
}

function withMessage(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`id = any(array(select "conversationId" from messages where ${condition}))`;
}

export function refreshChatBetween(tx: Transaction, oneId: string, otherId: string): Promise<void> {
  return announce(
    tx,
    sql`("firstUserId", "secondUserId") = (${sql.join([oneId, otherId].sort())})`,
  );
}

export function refreshChatsOf(tx: Transaction, userId: string): Promise<void> {
  return announce(tx, sql`"firstUserId" = ${userId} or "secondUserId" = ${userId}`);
}

export function refreshChatHolding(tx: Transaction, messageId: string): Promise<void> {
  return announce(tx, withMessage(sql`id = ${messageId}`));
}

export async function refreshChatsAbout(tx: Transaction, carIds: string[]): Promise<void> {
  if (carIds.length > 0) await announce(tx, withMessage(isAmong("carId", carIds)));
}
