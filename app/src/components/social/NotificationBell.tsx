import type { ReactElement } from "react";
import { useUnreadNotificationCount } from "../../api/notifications";
import { useAppNavigation } from "../../navigation/types";
import { IconButton } from "../IconButton";

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const unread = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      unread={unread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
