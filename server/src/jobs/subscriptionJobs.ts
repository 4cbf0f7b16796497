import type { Job } from "./job";

export const subscriptionJobs: Job[] = [];
