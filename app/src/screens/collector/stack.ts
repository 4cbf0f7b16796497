import type { StackScreens } from "../../navigation/types";

export type CollectorParams = {
  Collector: { id: string };
  Followers: { id: string };
  Following: { id: string };
  Blocked: undefined;
};

export const collectorScreens: Partial<StackScreens<CollectorParams>> = {};
