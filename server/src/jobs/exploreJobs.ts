import type { Job } from "./job";

export const exploreJobs: Job[] = [];
