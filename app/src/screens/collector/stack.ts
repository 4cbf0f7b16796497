import type { StackScreens } from "../../navigation/types";
import { BlockedScreen } from "./BlockedScreen";
import { CollectorScreen } from "./CollectorScreen";
import { FollowListScreen } from "./FollowListScreen";

export type CollectorParams = {
  Collector: { id: string };
  Followers: { id: string };
  Following: { id: string };
  Blocked: undefined;
};

export const collectorScreens: StackScreens<CollectorParams> = {
  Collector: { component: CollectorScreen, path: "collectors/:id" },
  Followers: { component: FollowListScreen, path: "collectors/:id/followers" },
  Following: { component: FollowListScreen, path: "collectors/:id/following" },
  Blocked: { component: BlockedScreen, path: "blocked" },
};
