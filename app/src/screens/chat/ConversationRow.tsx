import type { Conversation } from "@shelfpark/contract";
import { isToday } from "date-fns/isToday";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Badge, withUnread } from "../../components/Badge";
import { cardLook } from "../../components/Card";
import { UnreadStripe } from "../../components/social/UnreadStripe";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, type ColorName } from "../../constants/theme";
import { isAddressedTo, type UnsentMessage } from "../../services/chat/outbox";
import { absenceOf } from "../../services/chat/timeline";
import { useOutbox } from "../../services/chat/useOutbox";
import { formatTime } from "../../utils/format";
import { dayLabel } from "./dayLabel";

interface ConversationRowProps {
  conversation: Conversation;
  onPress(): void;
}

function previewOf(
  { lastMessage, memberIds, unreadCount }: Conversation,
  unsent: UnsentMessage[],
): { text: string; color: ColorName } {
  const color = unreadCount > 0 ? "heading" : "secondary";
  const waiting = unsent.at(-1);
  if (unsent.some(({ failure }) => failure)) return { text: "Message not sent", color: "danger" };
  if (waiting) return { text: `Sending: ${waiting.text ?? "Photo"}`, color };
  if (!lastMessage) return { text: "No messages yet", color };
  const speaker = lastMessage.senderId === memberIds[0] ? "You: " : "";
  return { text: absenceOf(lastMessage) ?? speaker + (lastMessage.text ?? "Photo"), color };
}

export function ConversationRow({ conversation, onPress }: ConversationRowProps): ReactElement {
  const { id, title, other, unreadCount, lastMessageAt } = conversation;
  const target = { conversationId: id, userId: other?.id };
  const unsent = useOutbox().unsent.filter((message) => isAddressedTo(target, message));
  const preview = previewOf(conversation, unsent);
  const when = lastMessageAt && (isToday(lastMessageAt) ? formatTime : dayLabel)(lastMessageAt);
  const label = [withUnread(title, unreadCount), preview.text, when].filter(Boolean).join(", ");

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {unreadCount > 0 && <UnreadStripe />}
      <Avatar user={other} size={50} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" color="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={unreadCount > 0 ? "accent" : "secondary"}
            maxFontSizeMultiplier={1.3}
          >
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={unreadCount > 0 ? "smallStrong" : "small"}
            color={preview.color}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview.text}
          </Text>
          <Badge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...cardLook,
    overflow: "hidden",
    padding: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
});
