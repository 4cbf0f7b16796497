import type { StackScreens } from "../../navigation/types";
import { ForSaleScreen } from "./ForSaleScreen";

export type ExploreParams = {
  ForSale: undefined;
};

export const exploreScreens: StackScreens<ExploreParams> = {
  ForSale: { component: ForSaleScreen, path: "for-sale" },
};
