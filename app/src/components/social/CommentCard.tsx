import type { Comment } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { formatAge } from "../../utils/format";
import { Avatar } from "../Avatar";
import { cardLook } from "../Card";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface CommentCardProps {
  comment: Comment;
  isByOwner: boolean;
  onMore?(): void;
}

export function CommentCard({ comment, isByOwner, onMore }: CommentCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { author } = comment;
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Touchable
          onPress={() => navigation.push("Collector", { id: author.id })}
          style={styles.author}
        >
          <Avatar user={author} size={36} />
          <View style={styles.names}>
            <Text variant="smallStrong" color="heading" numberOfLines={1}>
              {author.handle}
            </Text>
            <Text variant="caption" color="secondary">
              {isByOwner && "Owner · "}
              {formatAge(comment.createdAt)}
            </Text>
          </View>
        </Touchable>
        {onMore && (
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label={`Options for ${author.handle}'s comment`}
            onPress={onMore}
          />
        )}
      </View>
      {comment.removed ? (
        <Text color="secondary" style={[styles.text, styles.removed]}>
          Removed by moderator
        </Text>
      ) : (
        <Text selectable style={styles.text}>
          {comment.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardLook,
    marginHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    gap: spacing.xs,
  },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  author: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  names: { flexShrink: 1 },
  text: { paddingRight: spacing.md },
  removed: { fontStyle: "italic" },
});
