import type { Context } from "../context";
import { forgetDeletedPosts } from "../models/deletedPosts";
import { deleteIdleSessions } from "../models/sessions";
import { deleteOldCodes } from "../models/signInCodes";
import { purgeAccountsJob } from "../services/accountPurge";
import { deletePhotoFilesJob, sweepUploads } from "../services/media";
import { recomputeRankings } from "../services/rankings";
import { snapshotEveryCollection } from "../services/stats";
import { renewSubscriptions } from "../services/subscriptions";
import { moveWaitingCarsJob } from "../services/waitingCars";
import { alertWishersJob } from "../services/wishes";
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
