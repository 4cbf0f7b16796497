import type { StackScreens } from "../../navigation/types";

export type SettingsParams = {
  Settings: undefined;
};

export const settingsScreens: Partial<StackScreens<SettingsParams>> = {};
