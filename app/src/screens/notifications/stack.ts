import type { StackScreens } from "../../navigation/types";
import { NotificationsScreen } from "./NotificationsScreen";

export type NotificationParams = {
  Notifications: undefined;
};

export const notificationScreens: StackScreens<NotificationParams> = {
  Notifications: { component: NotificationsScreen, path: "notifications" },
};
