import { useState, type ReactElement } from "react";
import type { Chat } from "../../api/chat";
import { ActionSheet } from "../../components/ActionSheet";
import { IconButton } from "../../components/IconButton";
import { ReportSheet } from "../../components/ReportSheet";
import { BlockDialog } from "../../components/social/BlockDialog";
import { useAppNavigation } from "../../navigation/types";

interface ChatMenuProps {
  chat: Chat;
  onReportMessage(): void;
}

export function ChatMenu({ chat, onReportMessage }: ChatMenuProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [shown, show] = useState<"menu" | "report" | "block">();
  const close = (): void => show(undefined);
  const { other, readOnly, messages } = chat;
  if (!other) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="Chat options"
        color="onAccent"
        onPress={() => show("menu")}
      />
      <ActionSheet
        title={other.handle}
        visible={shown === "menu"}
        onClose={close}
        actions={[
          !readOnly && {
            label: "View profile",
            icon: "person-outline",
            onPress: () => navigation.navigate("Collector", { id: other.id }),
          },
          messages.some(({ senderId, removed }) => senderId === other.id && !removed) && {
            label: "Report a message",
            icon: "chatbox-ellipses-outline",
            onPress: onReportMessage,
          },
          { label: "Report collector", icon: "flag-outline", onPress: () => show("report") },
          !readOnly && {
            label: "Block collector",
            icon: "ban-outline",
            destructive: true,
            onPress: () => show("block"),
          },
        ]}
      />
      {shown === "report" && <ReportSheet targetType="user" targetId={other.id} onClose={close} />}
      {shown === "block" && <BlockDialog user={other} onClose={close} />}
    </>
  );
}
