import { moveWaitingCarsJob } from "../services/waitingCars";
import { accountJobs } from "./accountJobs";
import { exploreJobs } from "./exploreJobs";
import type { Job } from "./job";
import { rankingJobs } from "./rankingJobs";
import { subscriptionJobs } from "./subscriptionJobs";
import { upkeepJobs } from "./upkeepJobs";

export const jobs: Job[] = [
  ...accountJobs,
  ...exploreJobs,
  ...rankingJobs,
  ...subscriptionJobs,
  ...upkeepJobs,
  moveWaitingCarsJob,
];
