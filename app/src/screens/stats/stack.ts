import type { StackScreens } from "../../navigation/types";

export type StatsParams = {
  Stats: undefined;
};

export const statsScreens: Partial<StackScreens<StatsParams>> = {};
