import type { ReactElement } from "react";
import { useConversations } from "../../api/conversations";
import { useRefetchOnFocus } from "../../api/useRefetchOnFocus";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { useAppNavigation } from "../../navigation/types";
import { ConversationRow } from "./ConversationRow";

export function ConversationList(): ReactElement {
  const navigation = useAppNavigation();
  const conversations = useConversations();
  useRefetchOnFocus(conversations);
  return (
    <QueryList
      query={conversations}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          onPress={() => navigation.navigate("Chat", { conversationId: conversation.id })}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          hint="Write to a collector from their profile, or from one of their cars."
        >
          <Button
            label="Explore cars"
            onPress={() => navigation.navigate("Tabs", { screen: "Explore" })}
          />
        </EmptyState>
      }
    />
  );
}
