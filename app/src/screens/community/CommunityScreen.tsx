import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useUnreadMessageCount } from "../../api/conversations";
import { Screen } from "../../components/Screen";
import { TextTabs } from "../../components/TextTabs";
import type { TabParams } from "../../navigation/types";
import { BoardList } from "../boards/BoardList";
import { ConversationList } from "../chat/ConversationList";
import { Rankings } from "../rankings/Rankings";

const SECTIONS = [
  { key: "boards", label: "Boards", Pane: BoardList },
  { key: "messages", label: "Messages", Pane: ConversationList },
  { key: "rankings", label: "Rankings", Pane: Rankings },
] as const;

export function CommunityScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, "Community">): ReactElement {
  const unread = useUnreadMessageCount();
  const { key, Pane } = SECTIONS.find((it) => it.key === route.params?.section) ?? SECTIONS[0];
  return (
    <Screen
      title="Community"
      subheader={
        <TextTabs
          tabs={SECTIONS.map((it) => ({ ...it, count: it.key === "messages" ? unread : 0 }))}
          active={key}
          onChange={(section) => navigation.setParams({ section })}
        />
      }
    >
      <Pane />
    </Screen>
  );
}
