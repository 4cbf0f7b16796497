import { recomputeRankings } from "../services/rankings";
import type { Job } from "./job";

export const rankingJobs: Job[] = [
  { name: "recomputeRankings", schedule: "0 * * * *", atStart: true, run: recomputeRankings },
];
