import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { inBatch, statementStep } from "./batches";

export const anonymiseMessages = statementStep(
  (userId) => sql`
    update messages set "senderId" = null, "imageKey" = null
    where ${inBatch("messages", sql`"senderId" = ${userId}`)}
  `,
);

/** Those that never had a message, or whose other member has gone too. */
export async function deleteAbandonedConversations(tx: Transaction, userId: string): Promise<void> {
  await sql`
    delete from conversations
    where ("firstUserId" = ${userId} or "secondUserId" = ${userId})
      and ("lastSeq" = 0 or num_nulls("firstUserId", "secondUserId") = 1)
  `.execute(tx);
}
