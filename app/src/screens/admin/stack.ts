import type { StackScreens } from "../../navigation/types";

export type AdminParams = {
  Admin: undefined;
};

export const adminScreens: Partial<StackScreens<AdminParams>> = {};
