import type { StackScreens } from "../../navigation/types";

export type NotificationParams = {
  Notifications: undefined;
};

export const notificationScreens: Partial<StackScreens<NotificationParams>> = {};
