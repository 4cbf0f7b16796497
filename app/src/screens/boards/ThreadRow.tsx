import { isThreadClosed, type Thread } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { cardLook } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { DELETED_USER, MissingWords } from "../../components/social/MissingWords";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { radii, spacing } from "../../constants/theme";
import { formatAge, plural } from "../../utils/format";

export function ThreadRow({ thread, onPress }: { thread: Thread; onPress(): void }): ReactElement {
  const [cover] = thread.photoKeys;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Avatar user={thread.author} size={24} />
        <Text variant="label" numberOfLines={1} style={styles.words}>
          {thread.author?.handle ?? DELETED_USER}
        </Text>
      </View>
      <View style={styles.post}>
        {isThreadClosed(thread) ? (
          <MissingWords removed={thread.removed} />
        ) : (
          <View style={styles.words}>
            <Text variant="strong" color="heading" numberOfLines={2}>
              {thread.title}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
              {thread.body?.replace(/\s+/g, " ")}
            </Text>
          </View>
        )}
        {cover ? <PublicPhoto photoKey={cover} style={styles.cover} /> : null}
      </View>
      <View style={styles.line}>
        <Icon name="chatbubble-outline" size={14} color="secondary" />
        <Text variant="caption" color="secondary" style={styles.words}>
          {plural(thread.replyCount, "reply", "replies")} · {formatAge(thread.lastActivityAt)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardLook,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  post: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1, gap: 2 },
  cover: { width: 72, height: 72, borderRadius: radii.control },
});
