import type { Context } from "../context";
import { forgetDeletedPosts } from "../models/social/deletedPosts";
import { deleteIdleSessions } from "../models/accounts/sessions";
import { deleteOldCodes } from "../models/accounts/signInCodes";
import { purgeAccountsJob } from "../services/accounts/accountPurge";
import { deletePhotoFilesJob, sweepUploads } from "../services/media/media";
import { recomputeRankings } from "../services/community/rankings";
import { snapshotEveryCollection } from "../services/cars/stats";
import { renewSubscriptions } from "../services/billing/subscriptions";
import { moveWaitingCarsJob } from "../services/catalog/waitingCars";
import { alertWishersJob } from "../services/search/wishes";
import type { Job } from "./job";

async function sweepExpiredRows({ db }: Context): Promise<void> {
  await deleteOldCodes(db);
  await deleteIdleSessions(db);
  await forgetDeletedPosts(db);
}

export const jobs: Job[] = [
  alertWishersJob,
  deletePhotoFilesJob,
  moveWaitingCarsJob,
  purgeAccountsJob,
  { name: "recomputeRankings", schedule: "0 * * * *", atStart: true, run: recomputeRankings },
  { name: "renewSubscriptions", schedule: "*/10 * * * *", run: renewSubscriptions },
  { name: "sweepExpiredRows", schedule: "40 * * * *", run: sweepExpiredRows },
  { name: "sweepUploads", schedule: "20 * * * *", run: sweepUploads },
  { name: "writeSnapshots", schedule: "5 0 * * *", run: snapshotEveryCollection },
];
