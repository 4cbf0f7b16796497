import type { Context } from "../../context";
import type { Database, Transaction } from "../../db/database";
import type { Job } from "../../jobs/job";
import { deleteMediaRows } from "../../models/media/media";
import { takePurgeTurn, type PurgeStep } from "../../models/purge/batches";
import { blankThreads, deleteReplies } from "../../models/purge/boards";
import { anonymiseMessages, deleteAbandonedConversations } from "../../models/purge/chat";
import { deleteOwnRows, selectMediaKeys } from "../../models/purge/ownRows";
import { deleteComments, deleteFollows, deleteLikes } from "../../models/purge/social";
import { deleteUser, selectDeletedUserIds } from "../../models/purge/users";

/** What other people can still notice, such as their counters, comes first. */
const STEPS: PurgeStep[] = [
  deleteFollows,
  deleteLikes,
  deleteComments,
  deleteReplies,
  blankThreads,
  anonymiseMessages,
  ...deleteOwnRows,
];

function inTurn<Result>(db: Database, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await takePurgeTurn(tx);
    return work(tx);
  });
}

async function finishStep(db: Database, step: PurgeStep, userId: string): Promise<void> {
  let foundRows = true;
  while (foundRows) foundRows = await inTurn(db, (tx) => step(tx, userId));
}

/** Files go before their rows, so that a purge that is cut short still knows of them. */
async function deletePhotos({ db, photos }: Context, userId: string): Promise<void> {
  for (;;) {
    const keys = await selectMediaKeys(db, userId);
    if (keys.length === 0) return;
    for (const key of keys) await photos.remove(key);
    await inTurn(db, (tx) => deleteMediaRows(tx, keys));
  }
}

/** It records no progress: what is left in the database is what is left to do. */
async function purgeAccount(ctx: Context, userId: string): Promise<void> {
  for (const step of STEPS) await finishStep(ctx.db, step, userId);
  await deletePhotos(ctx, userId);
  await inTurn(ctx.db, async (tx) => {
    await deleteAbandonedConversations(tx, userId);
    await deleteUser(tx, userId);
  });
}

/** Each deletion queues it. The schedule takes up what a failed or killed run has left. */
export const purgeAccountsJob: Job = {
  name: "purgeAccounts",
  schedule: "50 * * * *",
  atStart: true,
  async run(ctx) {
    // One account that can't be purged holds up no other.
    const failures: unknown[] = [];
    for (const userId of await selectDeletedUserIds(ctx.db)) {
      await purgeAccount(ctx, userId).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  },
};
