import type { Notification } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useMarkNotificationsRead, useNotifications } from "../../api/notifications";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useToast } from "../../components/Toast";
import { useAppNavigation } from "../../navigation/types";
import { goneMessage, openTarget } from "./kinds";
import { NotificationCard } from "./NotificationCard";
import { UnreadBar } from "./UnreadBar";

export function NotificationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const notifications = useNotifications();
  const markRead = useMarkNotificationsRead();

  function open(notification: Notification): void {
    if (!notification.read) markRead(notification.id).catch(toast.showError);
    if (notification.gone) toast.show(goneMessage(notification.type));
    else openTarget(navigation, notification);
  }

  return (
    <Screen title="Notifications">
      <QueryList
        query={notifications}
        ListHeaderComponent={UnreadBar}
        renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            hint="Likes, comments, new followers, messages and replies show up here."
          >
            <Button
              label="Explore cars"
              onPress={() => navigation.popTo("Tabs", { screen: "Explore" })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
