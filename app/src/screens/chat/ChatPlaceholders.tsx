import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Chat } from "../../api/chat";
import { EmptyState } from "../../components/EmptyState";
import { ScrollBody } from "../../components/ScrollBody";
import { Bone, Skeleton } from "../../components/Skeleton";
import { radii, spacing } from "../../constants/theme";

export function ChatSkeleton(): ReactElement {
  return (
    <View style={styles.foot}>
      <Skeleton count={3}>
        <View style={styles.pair}>
          <Bone width="60%" height={56} borderRadius={radii.dialog} />
          <Bone width="45%" height={56} borderRadius={radii.dialog} alignSelf="flex-end" />
        </View>
      </Skeleton>
    </View>
  );
}

export function EmptyChat({ chat }: { chat: Chat }): ReactElement {
  const hint = `Say hello to ${chat.title}. Shelfpark takes no payments, so any deal is between the two of you.`;
  return (
    <ScrollBody tabIndex={0}>
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        hint={chat.readOnly ? undefined : hint}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  foot: { flex: 1, justifyContent: "flex-end", overflow: "hidden", padding: spacing.lg },
  pair: { gap: spacing.md },
});
