import type { ReactElement } from "react";
import { useMe } from "../../api/me";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { useAppNavigation } from "../../navigation/types";
import { AppVersion } from "./AppVersion";
import { LeavingRows } from "./LeavingRows";
import { MinimumAge } from "./MinimumAge";
import { PolicyRows } from "./PolicyRows";
import { Preferences } from "./Preferences";
import { SubscriptionRow } from "./SubscriptionRow";
import { TransferRows } from "./TransferRows";

function AccountRows(): ReactElement {
  const { navigate } = useAppNavigation();
  const me = useMe();

  return (
    <RowGroup title="Account">
      <Row
        icon="person-outline"
        title="Edit profile"
        detail="Handle, photo and country"
        onPress={() => navigate("EditProfile")}
      />
      <Row icon="mail-outline" title="E-mail" detail={me.email} />
      <SubscriptionRow />
      <Row icon="ban-outline" title="Blocked collectors" onPress={() => navigate("Blocked")} />
      <Row
        icon="phone-portrait-outline"
        title="Signed-in devices"
        onPress={() => navigate("Devices")}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" subheader={<OfflineNotice detail="Reconnect to change settings." />}>
      <ScrollBody>
        <AccountRows />
        <RowGroup title="Your collection">
          <TransferRows />
        </RowGroup>
        <Preferences />
        <PolicyRows />
        <LeavingRows />
        <MinimumAge />
        <AppVersion />
      </ScrollBody>
    </Screen>
  );
}
