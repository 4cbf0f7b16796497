import { renewSubscriptions } from "../services/subscriptions";
import type { Job } from "./job";

export const subscriptionJobs: Job[] = [
  { name: "renewSubscriptions", schedule: "*/10 * * * *", run: renewSubscriptions },
];
