import type { StackScreens } from "../../navigation/types";
import { ImportScreen } from "./ImportScreen";

export type ImportParams = {
  Import: undefined;
};

export const importScreens: StackScreens<ImportParams> = {
  Import: { component: ImportScreen, path: "import" },
};
