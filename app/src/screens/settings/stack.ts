import type { StackScreens } from "../../navigation/types";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DevicesScreen } from "./DevicesScreen";
import { EditProfileScreen } from "./EditProfileScreen";
import { SettingsScreen } from "./SettingsScreen";

export type SettingsParams = {
  Settings: undefined;
  EditProfile: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: StackScreens<SettingsParams> = {
  Settings: { component: SettingsScreen, path: "settings" },
  EditProfile: { component: EditProfileScreen, path: "settings/profile" },
  Devices: { component: DevicesScreen, path: "settings/devices" },
  DeleteAccount: { component: DeleteAccountScreen, path: "settings/delete-account" },
};
