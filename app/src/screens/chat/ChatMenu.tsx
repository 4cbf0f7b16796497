import type { ReactElement } from "react";
import type { Chat } from "../../api/chat";
import { CollectorMenu } from "../../components/social/CollectorMenu";
import { useAppNavigation } from "../../navigation/types";

interface ChatMenuProps {
  chat: Chat;
  onReportMessage(): void;
}

export function ChatMenu({ chat, onReportMessage }: ChatMenuProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { other, readOnly, messages } = chat;
  if (!other) return null;

  return (
    <CollectorMenu
      user={other}
      label="Chat options"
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
      ]}
    />
  );
}
