import type { UserSummary } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { ActionSheet, type SheetAction } from "../ActionSheet";
import { IconButton } from "../IconButton";
import { ReportSheet } from "../ReportSheet";
import { BlockDialog } from "./BlockDialog";

interface CollectorMenuProps {
  user: UserSummary;
  label: string;
  /** These come before Report and Block. */
  actions?: (SheetAction | false)[];
  onBlocked?(): void;
}

/** A red header's menu for reporting or blocking a collector. */
export function CollectorMenu({
  user,
  label,
  actions = [],
  onBlocked,
}: CollectorMenuProps): ReactElement {
  const [shown, setShown] = useState<"menu" | "report" | "block">();
  const close = (): void => setShown(undefined);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color="onAccent"
        onPress={() => setShown("menu")}
      />
      <ActionSheet
        title={user.handle}
        visible={shown === "menu"}
        onClose={close}
        actions={[
          ...actions,
          { label: "Report collector", icon: "flag-outline", onPress: () => setShown("report") },
          {
            label: "Block collector",
            icon: "ban-outline",
            destructive: true,
            onPress: () => setShown("block"),
          },
        ]}
      />
      {shown === "report" && <ReportSheet targetType="user" targetId={user.id} onClose={close} />}
      {shown === "block" && <BlockDialog user={user} onClose={close} onBlocked={onBlocked} />}
    </>
  );
}
