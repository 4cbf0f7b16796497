import type { StackScreens } from "../../navigation/types";

export type CollectionParams = {
  Sold: undefined;
};

export const collectionScreens: Partial<StackScreens<CollectionParams>> = {};
