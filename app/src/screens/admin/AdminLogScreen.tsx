import type { AdminLogEntry } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useAdminLog } from "../../api/admin";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import type { IconName } from "../../components/Icon";
import { QueryList } from "../../components/QueryList";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { TARGET_NOUNS } from "../../constants/reportTargets";
import { formatAge } from "../../utils/format";

type Description = [icon: IconName, sentence: string];

function describe({ action, userHandle, targetType, name }: AdminLogEntry): Description {
  const user = userHandle ?? "a deleted user";
  const post =
    targetType && targetType !== "user" ? `a ${TARGET_NOUNS[targetType]} by ${user}` : null;
  const descriptions: Record<typeof action, Description> = {
    remove: post ? ["trash-outline", `Removed ${post}`] : ["ban-outline", `Suspended ${user}`],
    dismiss: ["flag-outline", `Dismissed reports on ${post ?? user}`],
    lift_suspension: ["lock-open-outline", `Lifted the suspension of ${user}`],
    approve_request: ["checkmark-circle-outline", `Approved ${name}`],
    reject_request: ["close-circle-outline", `Rejected ${name ?? "a request"}`],
    add_manufacturer: ["add-circle-outline", `Added ${name}`],
    deactivate_manufacturer: ["eye-off-outline", `Deactivated ${name}`],
    reactivate_manufacturer: ["eye-outline", `Reactivated ${name}`],
    add_scale: ["add-circle-outline", `Added the scale ${name}`],
    promote: ["shield-checkmark-outline", `Made ${user} an admin`],
  };
  return descriptions[action];
}

function renderEntry(entry: AdminLogEntry): ReactElement {
  const [icon, sentence] = describe(entry);
  const actor =
    entry.action === "promote" ? "the site's operator" : (entry.adminHandle ?? "a deleted user");
  return (
    <Card flush>
      <Row
        icon={icon}
        title={sentence}
        titleLines={0}
        detail={`${formatAge(entry.createdAt)}, by ${actor}`}
      />
    </Card>
  );
}

export function AdminLogScreen(): ReactElement {
  const log = useAdminLog();
  return (
    <Screen title="Admin log">
      <QueryList
        query={log}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="time-outline"
            title="Nothing logged yet"
            hint="Every admin's decisions are recorded here."
          />
        }
      />
    </Screen>
  );
}
