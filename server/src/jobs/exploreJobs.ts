import { alertWishersJob } from "../services/wishes";
import type { Job } from "./job";

export const exploreJobs: Job[] = [alertWishersJob];
