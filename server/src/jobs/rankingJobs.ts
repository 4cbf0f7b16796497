import type { Job } from "./job";

export const rankingJobs: Job[] = [];
