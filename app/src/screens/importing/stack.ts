import type { StackScreens } from "../../navigation/types";

export type ImportParams = {
  Import: undefined;
};

export const importScreens: Partial<StackScreens<ImportParams>> = {};
