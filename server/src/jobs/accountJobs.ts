import { purgeAccountsJob } from "../services/accountPurge";
import type { Job } from "./job";

export const accountJobs: Job[] = [purgeAccountsJob];
