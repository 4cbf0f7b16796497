import type { Me } from "@shelfpark/contract";
import type { Context } from "../../context";
import { enqueue } from "../../jobs/job";
import { refreshChatsOf } from "../../models/chat/chatChanges";
import { markDeleted } from "../../models/purge/users";
import { deleteCodesSentTo } from "../../models/accounts/signInCodes";
import { purgeAccountsJob } from "./accountPurge";
import { getMe } from "./profile";
import { endSessions } from "./sessions";
import { keyedHash } from "./tokens";

/** Every read skips a deleted user's content, so this hides all of it however much there is. */
export async function deleteAccount(ctx: Context, userId: string): Promise<Me> {
  const me = await getMe(ctx, userId);
  await ctx.db.transaction().execute(async (tx) => {
    // Codes before the user, which is the order in which a sign-in locks them.
    await deleteCodesSentTo(tx, keyedHash(ctx.secret, "email", me.email));
    await markDeleted(tx, userId);
    await endSessions(tx, userId);
    await refreshChatsOf(tx, userId);
    await enqueue(tx, purgeAccountsJob, {});
  });
  return me;
}
