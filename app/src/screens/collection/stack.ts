import type { StackScreens } from "../../navigation/types";
import { SoldScreen } from "./SoldScreen";

export type CollectionParams = {
  Sold: undefined;
};

export const collectionScreens: StackScreens<CollectionParams> = {
  Sold: { component: SoldScreen, path: "sold" },
};
