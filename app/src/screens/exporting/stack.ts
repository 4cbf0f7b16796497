import type { StackScreens } from "../../navigation/types";
import { ExportScreen } from "./ExportScreen";

export type ExportParams = {
  Export: undefined;
};

export const exportScreens: StackScreens<ExportParams> = {
  Export: { component: ExportScreen, path: "export" },
};
