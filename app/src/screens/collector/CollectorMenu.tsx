import type { UserSummary } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { ActionSheet } from "../../components/ActionSheet";
import { IconButton } from "../../components/IconButton";
import { ReportSheet } from "../../components/ReportSheet";
import { BlockDialog } from "../../components/social/BlockDialog";
import { useAppNavigation } from "../../navigation/types";

export function CollectorMenu({ user }: { user: UserSummary }): ReactElement {
  const navigation = useAppNavigation();
  const [shown, setShown] = useState<"menu" | "report" | "block">();
  const close = (): void => setShown(undefined);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="More options"
        color="onAccent"
        onPress={() => setShown("menu")}
      />
      <ActionSheet
        title={user.handle}
        visible={shown === "menu"}
        onClose={close}
        actions={[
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
      {shown === "block" && (
        // The screens that led here are mostly this collector's too.
        <BlockDialog user={user} onClose={close} onBlocked={() => navigation.popToTop()} />
      )}
    </>
  );
}
