import { routes, type ReportGroup } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useAdminCall, useReportQueue } from "../../api/admin";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { useToast } from "../../components/Toast";
import { TARGET_NOUNS } from "../../constants/reportTargets";
import { ReportCard } from "./ReportCard";

function removalQuestion({
  targetType,
  author,
}: ReportGroup): Record<"title" | "message" | "confirmLabel", string> {
  return targetType === "user"
    ? {
        title: "Suspend this collector?",
        message: `${author.handle} will be locked out and hidden. You can lift this under Suspended.`,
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
  const toast = useToast();
  const [removingId, setRemovingId] = useState<string>();
  const removing = reports.data?.find(({ id }) => id === removingId);
  const close = (): void => setRemovingId(undefined);

  async function dismiss({ id, targetType, targetDeleted }: ReportGroup): Promise<void> {
    await call(routes.dismissReport, { params: { id } });
    toast.show(
      targetDeleted ? "Report closed." : `Dismissed. The ${TARGET_NOUNS[targetType]} stays.`,
    );
  }
  return (
    <>
      <QueryList
        query={reports}
        renderItem={(group) => (
          <ReportCard
            group={group}
            onRemove={() => setRemovingId(group.id)}
            onDismiss={() => dismiss(group)}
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
