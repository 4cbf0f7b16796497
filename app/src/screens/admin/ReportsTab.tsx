import { routes, type ReportGroup } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useAdminCall, useReportQueue } from "../../api/admin";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { TARGET_NOUNS } from "../../constants/reportTargets";
import { ReportCard } from "./ReportCard";

function removalQuestion({
  targetType,
  author,
}: ReportGroup): Record<"title" | "message" | "confirmLabel", string> {
  return targetType === "user"
    ? {
        title: `Suspend ${author.handle}?`,
        message: "They're locked out and hidden from others until you lift it under Users.",
        confirmLabel: "Suspend",
      }
    : {
        title: `Remove this ${TARGET_NOUNS[targetType]}?`,
        message: "It will show as “Removed by moderator”, and can't be brought back.",
        confirmLabel: "Remove",
      };
}

export function ReportsTab(): ReactElement {
  const reports = useReportQueue();
  const call = useAdminCall();
  const [removingId, setRemovingId] = useState<string>();
  const removing = reports.data?.find(({ id }) => id === removingId);
  const close = (): void => setRemovingId(undefined);
  return (
    <>
      <QueryList
        query={reports}
        renderItem={(group) => (
          <ReportCard
            group={group}
            onRemove={() => setRemovingId(group.id)}
            onDismiss={() => call(routes.dismissReport, { params: { id: group.id } })}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No open reports"
            hint="Whatever collectors report shows up here."
          />
        }
      />
      {removing && (
        <Dialog
          destructive
          {...removalQuestion(removing)}
          onConfirm={() => call(routes.removeReported, { params: { id: removing.id } }).then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}
