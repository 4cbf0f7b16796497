import type { StackScreens } from "../../navigation/types";
import { AdminLogScreen } from "./AdminLogScreen";
import { AdminScreen } from "./AdminScreen";
import { forAdmins } from "./forAdmins";

export type AdminParams = {
  Admin: undefined;
  AdminLog: undefined;
};

export const adminScreens: StackScreens<AdminParams> = {
  Admin: { component: forAdmins(AdminScreen), path: "admin" },
  AdminLog: { component: forAdmins(AdminLogScreen), path: "admin/log" },
};
