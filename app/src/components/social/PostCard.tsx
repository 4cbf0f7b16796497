import type { UserSummary } from "@shelfpark/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { formatAge } from "../../utils/format";
import { Avatar } from "../Avatar";
import { cardLook } from "../Card";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { DELETED_USER, MissingWords } from "./MissingWords";
import type { PostType } from "./PostMenu";

interface PostCardProps {
  type: PostType;
  post: { author: UserSummary | null; createdAt: string; removed: boolean };
  title?: string | null;
  text: string | null;
  /** The author's part in what is being discussed, such as "Owner". */
  tag?: string;
  onMore?(): void;
  children?: ReactNode;
}

/** A comment, a reply or a thread's opening post, under its author. */
export function PostCard({
  type,
  post: { author, createdAt, removed },
  title,
  text,
  tag,
  onMore,
  children,
}: PostCardProps): ReactElement {
  const navigation = useAppNavigation();
  const name = author?.handle ?? DELETED_USER;
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Touchable
          disabled={!author}
          onPress={() => author && navigation.push("Collector", { id: author.id })}
          style={styles.author}
        >
          <Avatar user={author} size={36} />
          <View style={styles.names}>
            <Text variant="smallStrong" color="heading" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="secondary">
              {tag && `${tag} · `}
              {formatAge(createdAt)}
            </Text>
          </View>
        </Touchable>
        {onMore && (
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label={`Options for ${name}'s ${type}`}
            onPress={onMore}
          />
        )}
      </View>
      <View style={styles.content}>
        {title ? (
          <Text selectable role="heading" variant="title" color="heading">
            {title}
          </Text>
        ) : null}
        {text === null ? <MissingWords removed={removed} /> : <Text selectable>{text}</Text>}
        {children}
      </View>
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
  content: { paddingRight: spacing.md, gap: spacing.sm },
});
