import { useState, type ReactElement } from "react";
import { useQueueCounts } from "../../api/admin";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { TextTabs } from "../../components/TextTabs";
import { useAppNavigation } from "../../navigation/types";
import { CatalogTab } from "./CatalogTab";
import { ReportsTab } from "./ReportsTab";
import { RequestsTab } from "./RequestsTab";
import { SuspendedTab } from "./SuspendedTab";

const TABS = {
  requests: RequestsTab,
  reports: ReportsTab,
  catalog: CatalogTab,
  suspended: SuspendedTab,
};

export function AdminScreen(): ReactElement {
  const navigation = useAppNavigation();
  const counts = useQueueCounts();
  const [active, setActive] = useState<keyof typeof TABS>("requests");
  const Tab = TABS[active];
  return (
    <Screen
      title="Admin"
      actions={
        <IconButton
          icon="time-outline"
          label="Admin log"
          onPress={() => navigation.navigate("AdminLog")}
        />
      }
      subheader={
        <TextTabs
          active={active}
          onChange={(tab) => setActive(tab)}
          tabs={[
            { key: "requests", label: "Requests", count: counts?.requests },
            { key: "reports", label: "Reports", count: counts?.reports },
            { key: "catalog", label: "Catalog" },
            { key: "suspended", label: "Suspended" },
          ]}
        />
      }
    >
      <Tab />
    </Screen>
  );
}
