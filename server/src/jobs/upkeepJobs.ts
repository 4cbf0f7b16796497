import { deleteIdleSessions } from "../models/sessions";
import { deleteOldCodes } from "../models/signInCodes";
import { deletePhotoFilesJob, sweepUploads } from "../services/media";
import { snapshotEveryCollection } from "../services/stats";
import type { Job } from "./job";

export const upkeepJobs: Job[] = [
  deletePhotoFilesJob,
  { name: "writeSnapshots", schedule: "5 0 * * *", run: snapshotEveryCollection },
  { name: "sweepUploads", schedule: "20 * * * *", run: sweepUploads },
  {
    name: "sweepSignIns",
    schedule: "40 * * * *",
    async run({ db }) {
      await deleteOldCodes(db);
      await deleteIdleSessions(db);
    },
  },
];
