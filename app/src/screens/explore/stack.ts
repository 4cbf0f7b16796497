import type { StackScreens } from "../../navigation/types";

export type ExploreParams = {
  ForSale: undefined;
};

export const exploreScreens: Partial<StackScreens<ExploreParams>> = {};
