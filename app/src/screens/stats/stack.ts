import type { StackScreens } from "../../navigation/types";
import { StatsScreen } from "./StatsScreen";

export type StatsParams = {
  Stats: undefined;
};

export const statsScreens: StackScreens<StatsParams> = {
  Stats: { component: StatsScreen, path: "stats" },
};
