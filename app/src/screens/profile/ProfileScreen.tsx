import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { useMe, useMeQuery } from "../../api/me";
import { useUnreadNotificationCount } from "../../api/notifications";
import { useRefetchOnFocus } from "../../api/useRefetchOnFocus";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { useAppNavigation } from "../../navigation/types";
import { SignOutRow } from "../settings/SignOutRow";
import { SubscriptionRow } from "../settings/SubscriptionRow";
import { TransferRows } from "../settings/TransferRows";
import { ProfileCard } from "./ProfileCard";
import { Shortcuts } from "./Shortcuts";

function AccountRows(): ReactElement {
  const { navigate } = useAppNavigation();
  const { role } = useMe();
  const unread = useUnreadNotificationCount();
  return (
    <Card flush>
      <Row
        icon="notifications-outline"
        title="Notifications"
        trailing={unread > 0 ? <Badge count={unread} /> : undefined}
        onPress={() => navigate("Notifications")}
      />
      <SubscriptionRow />
      <Row icon="settings-outline" title="Settings" onPress={() => navigate("Settings")} />
      {role === "admin" && (
        <Row icon="shield-checkmark-outline" title="Admin" onPress={() => navigate("Admin")} />
      )}
    </Card>
  );
}

function CollectionRows(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title="Your collection">
      <Row icon="cash-outline" title="Sold" onPress={() => navigate("Sold")} />
      <TransferRows />
      <Row
        icon="business-outline"
        title="Manufacturer requests"
        onPress={() => navigate("ManufacturerRequests")}
      />
    </RowGroup>
  );
}

export function ProfileScreen(): ReactElement {
  const me = useMe();
  const query = useMeQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const scroller = useRef<ScrollView>(null);
  useRefetchOnFocus(query);
  useScrollToTop(scroller);
  return (
    <Screen title="Profile" subheader={<OfflineNotice />}>
      <ScrollBody ref={scroller} refreshControl={refreshControl}>
        <ProfileCard me={me} />
        <Shortcuts />
        <AccountRows />
        <CollectionRows />
        <Card flush>
          <SignOutRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
