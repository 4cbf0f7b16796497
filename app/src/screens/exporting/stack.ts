import type { StackScreens } from "../../navigation/types";

export type ExportParams = {
  Export: undefined;
};

export const exportScreens: Partial<StackScreens<ExportParams>> = {};
